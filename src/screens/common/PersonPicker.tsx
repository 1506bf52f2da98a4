import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TextButton } from '../../components/buttons/TextButton';
import { DropdownField } from '../../components/inputs/DropdownField';
import type { Option } from '../../components/inputs/option';
import type { PickerFieldOptions } from '../../components/inputs/PickerField';
import { Row } from '../../components/layout/Row';
import { usePagedRows } from '../../hooks/usePagedRows';
import { getErrorMessage } from '../../services/api/error-message';

export interface PersonPickerOptions extends Partial<PickerFieldOptions> {
  /** The person's id, or an empty string. */
  value: string;
  /** The name for `value`, where the caller has it. It is fetched otherwise. */
  valueLabel?: string;
  onChange(id: string): void;
  /** Offered while the organisation has nobody to choose. The new person is then selected. */
  onCreate?(): void;
}

interface PersonPickerProps<Person extends { id: string }> extends PersonPickerOptions {
  kind: 'client' | 'worker';
  listQuery: Parameters<typeof usePagedRows<Person>>[0] & { error?: unknown };
  search: string;
  onSearchChange(text: string): void;
  buildOption(person: Person): Option;
}

/** A dropdown that searches and pages on the server. */
export function PersonPicker<Person extends { id: string }>({
  kind,
  listQuery,
  search,
  buildOption,
  valueLabel,
  onCreate,
  ...fieldProps
}: PersonPickerProps<Person>): ReactElement {
  const { t } = useTranslation(['jobs', 'common']);
  const { error, isFetching } = listQuery;
  const { rows, loadNextPage } = usePagedRows(listQuery);
  // After a failed search, `rows` holds the results of the previous one.
  const hasSearchFailed = Boolean(error) && search !== '';
  const options = useMemo(
    () => (hasSearchFailed ? [] : rows.map(buildOption)),
    [buildOption, hasSearchFailed, rows],
  );
  const isListEmpty = rows.length === 0 && search === '' && !isFetching && !error;
  const errorMessage = error ? getErrorMessage(error) : undefined;
  const { onChange } = fieldProps;
  const firstId = rows[0]?.id;
  const isCreating = useRef(false);

  useEffect(() => {
    if (isCreating.current && firstId !== undefined) {
      isCreating.current = false;
      onChange(firstId);
    }
  }, [firstId, onChange]);

  function startCreation(): void {
    isCreating.current = true;
    onCreate?.();
  }

  return (
    <View>
      <DropdownField
        label={t(`${kind}.label`)}
        placeholder={t(`${kind}.placeholder`)}
        {...fieldProps}
        options={options}
        valueLabel={valueLabel ?? t(error ? 'nameUnavailable' : 'common:states.loading')}
        isLoading={isFetching}
        emptyMessage={isListEmpty ? t(`${kind}.empty`) : errorMessage}
        onEndReached={loadNextPage}
      />
      {isListEmpty && onCreate && (
        <Row>
          <TextButton isCompact icon={Plus} label={t(`${kind}.create`)} onPress={startCreation} />
        </Row>
      )}
    </View>
  );
}
