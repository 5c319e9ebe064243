import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '../../components/cards/MenuRow';
import { RowGroup } from '../../components/cards/RowGroup';
import { useToast } from '../../components/states/Toast';
import { useServices } from '../../platform/ServicesProvider';
import { useExportAccountDataMutation } from '../../services/api/account-api';
import { getErrorText } from '../../services/api/error-text';

export function AccountActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { files, sharing } = useServices();
  const [exportAccountData, { isLoading }] = useExportAccountDataMutation();

  async function shareAccountData() {
    try {
      const accountData = await exportAccountData().unwrap();
      const file = await files.writeText(
        { key: 'account-export', fileName: t('profile.export.fileName') },
        JSON.stringify(accountData, null, 2),
      );
      await sharing.shareFile(file, 'application/json');
    } catch (error) {
      showToast({ message: getErrorText(error, t) });
    }
  }

  return (
    <RowGroup>
      <MenuRow
        icon={KeyRound}
        label={t('profile.password.title')}
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <MenuRow
        variant="action"
        icon={Download}
        label={t('profile.export.label')}
        description={t('profile.export.description')}
        isLoading={isLoading}
        onPress={shareAccountData}
      />
      <MenuRow
        variant="danger"
        icon={Trash}
        label={t('profile.deletion.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </RowGroup>
  );
}
