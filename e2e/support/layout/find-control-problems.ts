/** Runs in the page, so it can reference nothing outside its own body. */
export function findControlProblems(root: Element, minTargetSize: number): string[] {
  const roles = 'button checkbox combobox link menuitem option radio slider switch tab'.split(' ');
  const roleSelector = [
    'a[href]',
    'button',
    'input',
    'textarea',
    ...roles.map(role => `[role=${role}]`),
  ].join();

  function getContentText(node: Node): string {
    if (!(node instanceof Element)) {
      return node.textContent ?? '';
    }
    if (node.ariaHidden === 'true') {
      return '';
    }
    return node.ariaLabel || [...node.childNodes].map(getContentText).join(' ');
  }

  function getAccessibleName(control: Element): string {
    const label = document.getElementById(control.getAttribute('aria-labelledby') ?? '');
    const ownName = control.matches('textarea') ? control.ariaLabel : getContentText(control);
    return (label?.textContent ?? ownName ?? '').trim();
  }

  // react-native-web gives every pressable view a `tabindex` of 0, with or without a role.
  return [...root.querySelectorAll(`${roleSelector}, [tabindex="0"]`)].flatMap(control => {
    const { width, height } = control.getBoundingClientRect();
    const isHidden =
      width * height === 0 ||
      control.closest('[aria-hidden=true], [inert]') !== null ||
      !control.checkVisibility({ visibilityProperty: true });
    // react-native-web ignores the `accessible={false}` of a touchable that only wraps controls.
    const isWrapper =
      !control.matches(roleSelector) && control.querySelector(roleSelector) !== null;
    if (isHidden || isWrapper) {
      return [];
    }
    const name = getAccessibleName(control);
    const size = `${Math.round(width)}x${Math.round(height)}`;
    const description = `${name ? `"${name.slice(0, 60)}"` : `<${control.localName}>`} (${size})`;
    return [
      name === '' && `No accessible name: ${description}`,
      !control.matches(roleSelector) && `No role: ${description}`,
      Math.round(Math.min(width, height)) < minTargetSize &&
        `Tap target under ${minTargetSize} pt: ${description}`,
    ].filter(problem => problem !== false);
  });
}
