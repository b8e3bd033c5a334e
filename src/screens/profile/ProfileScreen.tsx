import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { PreferenceGroup } from '../../components/common/PreferenceGroup';
import { PreferenceRow } from '../../components/common/PreferenceRow';
import { ThemedText } from '../../components/common/ThemedText';
import { ExportSheet } from '../../components/export/ExportSheet';
import { ScreenScaffold } from '../../components/layout/ScreenScaffold';
import { SyncStatusBanner } from '../../components/layout/SyncStatusBanner';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentUser } from '../../store/profileSelectors';
import { DefaultVisibilityRow } from './components/DefaultVisibilityRow';
import { ProfileCard } from './components/ProfileCard';
import { SignOutRow } from './components/SignOutRow';
import { ThemeRow } from './components/ThemeRow';

export function ProfileScreen() {
  const { config } = useServices();
  const navigation = useNavigation();
  const user = useAppSelector(selectCurrentUser);
  const [isExportSheetVisible, setIsExportSheetVisible] = useState(false);

  if (user === null) {
    return null;
  }
  const footerLines = [
    `Signed in as ${user.email}`,
    `Pinfolio ${config.appVersion}`,
    'Place data: GeoNames (CC BY 4.0), Natural Earth',
  ];

  return (
    <ScreenScaffold banner={<SyncStatusBanner />} isScrollable title="Profile" variant="tab">
      <ProfileCard onEditPress={() => navigation.navigate('EditProfile')} user={user} />
      <PreferenceGroup>
        <ThemeRow />
        <DefaultVisibilityRow />
        <PreferenceRow
          icon="account-cancel-outline"
          onPress={() => navigation.navigate('BlockedUsers')}
          title="Blocked users"
        />
      </PreferenceGroup>
      <PreferenceGroup>
        <PreferenceRow
          icon="tray-arrow-down"
          onPress={() => navigation.navigate('Import')}
          title="Import places"
        />
        <PreferenceRow
          icon="tray-arrow-up"
          onPress={() => setIsExportSheetVisible(true)}
          title="Export my data"
        />
      </PreferenceGroup>
      <PreferenceGroup>
        <PreferenceRow
          icon="key-outline"
          onPress={() => navigation.navigate('Password')}
          title="Password"
          value={user.hasPassword ? undefined : 'Not set'}
        />
        <SignOutRow />
        <PreferenceRow
          icon="trash-can-outline"
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
          title="Delete account"
        />
      </PreferenceGroup>
      <ThemedText color="fgTertiary" style={styles.footer} variant="captionLarge">
        {footerLines.join('\n')}
      </ThemedText>
      {isExportSheetVisible && <ExportSheet onClose={() => setIsExportSheetVisible(false)} />}
    </ScreenScaffold>
  );
}

const styles = StyleSheet.create({ footer: { textAlign: 'center' } });
