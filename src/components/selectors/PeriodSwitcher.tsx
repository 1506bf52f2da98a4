import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii } from '../../themes/sizes';
import { BasePressable } from '../buttons/BasePressable';
import { IconButton } from '../buttons/IconButton';
import { Icon } from '../icons/Icon';
import { Row } from '../layout/Row';
import { Typography } from '../texts/Typography';

interface PeriodSwitcherProps {
  unit: 'day' | 'week' | 'period';
  title: string;
  subtitle?: string;
  isNextDisabled?: boolean;
  onPrevious(): void;
  onNext(): void;
  /** Makes the title a button, for opening a date picker. */
  onTitlePress?(): void;
}

export function PeriodSwitcher({
  unit,
  title,
  subtitle,
  isNextDisabled,
  onPrevious,
  onNext,
  onTitlePress,
}: PeriodSwitcherProps): ReactElement {
  const { t } = useTranslation();
  const titles = (
    <>
      <Row gap="xs">
        <Typography weight="bold" align="center">
          {title}
        </Typography>
        {onTitlePress && <Icon icon={ChevronDown} size="sm" color="textSecondary" />}
      </Row>
      {subtitle !== undefined && (
        <Typography variant="label" color="textSecondary" align="center">
          {subtitle}
        </Typography>
      )}
    </>
  );

  return (
    <Row>
      <IconButton icon={ChevronLeft} label={t(`periods.${unit}.previous`)} onPress={onPrevious} />
      {onTitlePress ? (
        <BasePressable onPress={() => onTitlePress()} style={styles.titles}>
          {titles}
        </BasePressable>
      ) : (
        <View accessible style={styles.titles}>
          {titles}
        </View>
      )}
      <IconButton
        icon={ChevronRight}
        label={t(`periods.${unit}.next`)}
        isDisabled={isNextDisabled}
        onPress={onNext}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.input },
});
