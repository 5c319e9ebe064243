import History from 'lucide-react-native/icons/history';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { ActionBar } from '../../components/layout/ActionBar';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { StackHeader } from '../../components/layout/StackHeader';
import { Banner } from '../../components/states/Banner';
import { ErrorState } from '../../components/states/ErrorState';
import { Skeleton, SkeletonBlock } from '../../components/states/Skeleton';
import { useToast } from '../../components/states/Toast';
import type { StackScreenProps } from '../../navigation/routes';
import type { StoredFile } from '../../platform/files';
import { useServices } from '../../platform/ServicesProvider';
import { getErrorText } from '../../services/api/error-text';
import { PdfContent } from './PdfContent';
import { usePdfFile } from './usePdfFile';

export function PdfViewerScreen({ route }: StackScreenProps<'PdfViewer'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { sharing } = useServices();
  const { pdf, error, reload } = usePdfFile(route.params);

  function shareFile(file: StoredFile) {
    sharing
      .shareFile(file, 'application/pdf')
      .catch(() => showToast({ message: t('seminar.share.failed') }));
  }

  return (
    <Screen>
      <StackHeader title={route.params.title} />
      {pdf ? (
        <>
          <PdfContent file={pdf.file} onReload={reload} />
          <ActionBar>
            {pdf.mayBeOutdated && (
              <Banner
                tone="warning"
                icon={History}
                message={t('media.viewer.storedCopy')}
              />
            )}
            <Button
              icon={Share2}
              label={t('media.viewer.share')}
              onPress={() => shareFile(pdf.file)}
            />
          </ActionBar>
        </>
      ) : (
        <ScreenScrollView>
          {error ? (
            <ErrorState message={getErrorText(error, t)} onRetry={reload} />
          ) : (
            <Skeleton>
              <SkeletonBlock height={480} />
            </Skeleton>
          )}
        </ScreenScrollView>
      )}
    </Screen>
  );
}
