import X from 'lucide-react-native/icons/x';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hostOf } from '../../../entities/addresses';
import type { WebPageHandle } from '../../../repositories/readingPorts';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import type { ScreenProps } from '../../navigation/routes';
import { useOpenOutside } from '../../stores/useOpenOutside';
import { useServices } from '../../stores/useServices';
import { MAX_BAR_FONT_SCALE } from '../../styles/metrics';
import { PageFailure } from './PageFailure';
import { PageTools } from './PageTools';
import { ProgressLine } from './ProgressLine';

export const OriginalScreen = ({ navigation, route }: ScreenProps<'Original'>): ReactNode => {
  const { t } = useTranslation(['detail', 'common']);
  const { WebPage } = useServices().ports;
  const openOutside = useOpenOutside();
  const webPage = useRef<WebPageHandle>(null);
  const firstPage = { url: route.params.url, canGoBack: false };
  const [page, setPage] = useState(firstPage);
  const [progress, setProgress] = useState(0);
  const [failure, setFailure] = useState<{ status?: number }>();

  const startAgain = (): void => {
    setPage(firstPage);
    setProgress(0);
    setFailure(undefined);
  };

  return (
    <Screen>
      <TitleBar
        title={
          // The end of a host identifies the site, so a long one is truncated at its start.
          <AppText
            role="heading"
            kind="title"
            numberOfLines={1}
            ellipsizeMode="head"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {hostOf(page.url)}
          </AppText>
        }
        leading={<IconButton icon={X} label={t('common:close')} onPress={() => navigation.goBack()} />}
      />
      <View style={styles.page}>
        {failure ? (
          <PageFailure status={failure.status} onRetry={startAgain} />
        ) : (
          <WebPage
            ref={webPage}
            url={firstPage.url}
            label={t('original.page')}
            onProgress={setProgress}
            onNavigate={setPage}
            onFailure={(status) => setFailure({ status })}
            onHandOver={openOutside}
          />
        )}
        {!failure && progress < 1 && <ProgressLine progress={progress} />}
      </View>
      <PageTools
        canGoBack={page.canGoBack}
        onBack={() => (failure ? startAgain() : webPage.current?.goBack())}
        onOpenInBrowser={() => openOutside(page.url)}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({ page: { flex: 1 } });
