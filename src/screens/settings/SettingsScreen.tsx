import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '../../components/buttons/PillButton';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { SectionHeader } from '../../components/headers/SectionHeader';
import { Column } from '../../components/layout/Column';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { ListGroup } from '../../components/list-items/ListGroup';
import { SettingsRow } from '../../components/list-items/SettingsRow';
import { ToggleRow } from '../../components/list-items/ToggleRow';
import { Typography } from '../../components/texts/Typography';
import { useDevice } from '../../device/device-context';
import { useProfile } from '../../hooks/useProfile';
import { selectNoteDrafts } from '../../redux/drafts/draft-selectors';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { changeProfileSettings } from '../../redux/session/profile-thunks';
import { formatEmail } from '../../services/format/email-format';
import { useTheme } from '../../themes/theme-context';
import type { ScreenProps } from '../../types/navigation';
import { NotificationSettingsRow } from '../notifications/NotificationSettingsRow';
import { AppLockRow } from './AppLockRow';
import { MyHoursRow } from './MyHoursRow';
import { ProfileSummary } from './ProfileSummary';
import { SignOutSheet } from './SignOutSheet';
import { ThemeRow } from './ThemeRow';
import { useSyncStatus } from './useSyncStatus';

const SYNC_STATUS_COLORS = {
  sent: 'textSecondary',
  pending: 'warning',
  rejected: 'danger',
  unreadable: 'danger',
  draft: 'warning',
} as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation(['settings', 'sync']);
  const dispatch = useAppDispatch();
  const { buildConfig } = useDevice();
  const { isLarge } = useTheme();
  const profile = useProfile();
  const syncStatus = useSyncStatus();
  const draftCount = useAppSelector(selectNoteDrafts).length;
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);

  return (
    <ScrollScreen header={<ScreenHeader title={t('title')} />}>
      <ProfileSummary />
      <ListGroup>
        {profile.role === 'worker' && <MyHoursRow />}
        <SettingsRow
          icon={RefreshCw}
          title={t('sync:title')}
          subtitle={t(`sync:status.${syncStatus.kind}`, { count: syncStatus.count })}
          subtitleColor={SYNC_STATUS_COLORS[syncStatus.kind]}
          onPress={() => navigation.navigate('Sync')}
        >
          {draftCount > 0 && syncStatus.kind !== 'draft' && (
            <Typography variant="label" color={SYNC_STATUS_COLORS.draft}>
              {t('sync:status.draft', { count: draftCount })}
            </Typography>
          )}
        </SettingsRow>
      </ListGroup>

      <SectionHeader title={t('sections.display')} />
      <ListGroup>
        <ToggleRow
          icon={ALargeSmall}
          title={t('largeControls')}
          value={isLarge}
          onChange={large_ui => dispatch(changeProfileSettings({ large_ui }))}
        />
        <ThemeRow />
      </ListGroup>

      <SectionHeader title={t('sections.privacy')} />
      <ListGroup>
        <AppLockRow />
        <NotificationSettingsRow />
        <SettingsRow
          icon={KeyRound}
          title={t(profile.has_password ? 'password.change' : 'password.set')}
          subtitle={profile.has_password ? undefined : t('password.setSubtitle')}
          onPress={() => navigation.navigate('Password')}
        />
      </ListGroup>

      <PillButton
        variant="danger"
        icon={LogOut}
        label={t('signOut.action')}
        onPress={() => setIsSignOutVisible(true)}
      />
      <Column>
        <Typography variant="caption" color="textSecondary" align="center">
          {formatEmail(profile.email)}
        </Typography>
        <Typography variant="caption" color="textSecondary" align="center">
          {t('version', { version: buildConfig.appVersion })}
        </Typography>
      </Column>
      <SignOutSheet isVisible={isSignOutVisible} onClose={() => setIsSignOutVisible(false)} />
    </ScrollScreen>
  );
}
