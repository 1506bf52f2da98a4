import X from 'lucide-react-native/icons/x';
import { type ReactElement, type RefObject, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, useWindowDimensions } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, useTheme } from '../../themes/theme-context';
import { IconButton } from '../buttons/IconButton';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { OptionRow } from '../list-items/OptionRow';
import { usePanelStyle } from '../sheets/BottomPanel';
import { Typography } from '../texts/Typography';
import type { Option } from './option';
import { SearchField } from './SearchField';

// A longer list is searched rather than scrolled, so it opens with the keyboard.
const MAX_BROWSABLE_OPTION_COUNT = 20;

export interface DropdownListOptions<Value extends string> {
  options: readonly Option<Value>[];
  value: Value | '' | null;
  /** Enables server-side search: the caller replaces `options`, which are then shown unfiltered. */
  onSearchChange?(query: string): void;
  onEndReached?(): void;
  isLoading?: boolean;
  emptyMessage?: string;
}

interface DropdownListProps<Value extends string> extends DropdownListOptions<Value> {
  ref: RefObject<IDropdownRef | null>;
  title: string;
  onOpenChange(isOpen: boolean): void;
  onSelect(option: Option<Value>): void;
}

/**
 * The dropdown's list, styled as a sheet and opened through `ref`. The library's own trigger is
 * collapsed, because it has no role, accessible value or press feedback.
 */
export function DropdownList<Value extends string>({
  ref,
  title,
  options,
  value,
  onSearchChange,
  onEndReached,
  isLoading = false,
  emptyMessage,
  onOpenChange,
  onSelect,
}: DropdownListProps<Value>): ReactElement {
  const { t } = useTranslation();
  const { colors, sizes } = useTheme();
  const styles = useStyles();
  const panelStyle = usePanelStyle();
  const maxHeight = useWindowDimensions().height - useSafeAreaInsets().top - sizes.tapTarget;
  const [query, setQuery] = useState('');
  const isSearchable = onSearchChange !== undefined;
  // The library writes an index onto each item, so it gets wrappers instead of the options.
  const items = useMemo(() => options.map(option => ({ ...option, option })), [options]);

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    onSearchChange?.(nextQuery);
  }

  function renderHeader(search: (query: string) => void): ReactElement {
    function closeList(): void {
      search('');
      ref.current?.close();
    }

    return (
      <Column gap="sm" style={styles.header}>
        <Row justify="space-between">
          <Typography role="heading" variant="title">
            {title}
          </Typography>
          <IconButton icon={X} label={t('actions.close')} onPress={closeList} />
        </Row>
        {isSearchable && (
          <SearchField
            label={t('fields.search')}
            value={query}
            autoFocus={options.length > MAX_BROWSABLE_OPTION_COUNT}
            onChangeText={search}
          />
        )}
      </Column>
    );
  }

  const status = isLoading ? (
    <ActivityIndicator
      aria-label={t('states.loading')}
      color={colors.textSecondary}
      style={styles.status}
    />
  ) : (
    <Typography color="textSecondary" align="center" style={styles.status}>
      {emptyMessage ?? t(query === '' ? 'fields.noOptions' : 'fields.noMatches')}
    </Typography>
  );

  return (
    <Dropdown
      ref={ref}
      mode="auto"
      dropdownPosition="bottom"
      data={items}
      labelField="label"
      valueField="value"
      placeholder=""
      autoScroll={false}
      search
      searchQuery={() => true}
      renderInputSearch={renderHeader}
      renderRightIcon={() => null}
      renderItem={({ option }: (typeof items)[number]) => (
        <OptionRow
          accessible
          role="option"
          aria-selected={option.value === value}
          option={option}
          isSelected={option.value === value}
        />
      )}
      flatListProps={{
        accessibilityLabel: title,
        automaticallyAdjustKeyboardInsets: true,
        keyboardDismissMode: 'on-drag',
        ListEmptyComponent: status,
        onEndReached,
      }}
      onChange={({ option }: (typeof items)[number]) => onSelect(option)}
      onChangeText={changeQuery}
      onFocus={() => onOpenChange(true)}
      onBlur={() => onOpenChange(false)}
      activeColor={colors.surface}
      backgroundColor={colors.backdrop}
      style={styles.trigger}
      itemContainerStyle={styles.item}
      selectedTextProps={{ style: styles.triggerText }}
      // A searchable list has a fixed height, which keeps its first results above the keyboard.
      containerStyle={[
        panelStyle,
        styles.panel,
        { maxHeight },
        isSearchable && { height: maxHeight },
      ]}
    />
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  item: { borderTopWidth: sizes.divider, borderColor: colors.divider },
  trigger: { height: 0 },
  triggerText: { display: 'none' },
  panel: { position: 'absolute', left: 0, bottom: 0, width: '100%', paddingTop: spacing.md },
  header: { paddingHorizontal: spacing.page, paddingBottom: spacing.sm },
  status: { padding: spacing.xl },
}));
