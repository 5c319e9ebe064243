import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { EmptyState } from '../../components/states/EmptyState';
import { ErrorState } from '../../components/states/ErrorState';
import type { StoredFile } from '../../platform/files';
import type { PdfFailure } from '../../platform/pdf-viewer';
import { useServices } from '../../platform/ServicesProvider';

interface PdfContentProps {
  file: StoredFile;
  onReload: () => void;
}

/** Shows `file`, or says why it is not on this screen. The screen stays, so the file can be shared. */
export function PdfContent({ file, onReload }: PdfContentProps) {
  const { t } = useTranslation();
  const { PdfViewer } = useServices();
  const [outcome, setOutcome] = useState<PdfFailure | 'openedExternally'>();

  if (!outcome) {
    return (
      <View style={styles.viewer}>
        <PdfViewer
          file={file}
          onOpenedExternally={() => setOutcome('openedExternally')}
          onError={setOutcome}
        />
      </View>
    );
  }
  return (
    <ScreenScrollView>
      {outcome === 'unreadable' ? (
        <ErrorState message={t('media.viewer.unreadable')} onRetry={onReload} />
      ) : (
        <EmptyState
          icon={FileText}
          tone={outcome === 'noViewerApp' ? 'warning' : 'success'}
          title={t(`media.viewer.${outcome}.title`)}
          message={t(`media.viewer.${outcome}.message`)}
          action={{
            label: t('media.viewer.openAgain'),
            onPress: () => setOutcome(undefined),
          }}
        />
      )}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
});
