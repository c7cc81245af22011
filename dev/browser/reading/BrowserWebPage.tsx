import type { WebPageProps } from '@kkachi/mobile/repositories/readingPorts.ts';
import { type ReactNode, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

/** An iframe stands in for the web view. It hides another site's address and history, so its loads are counted. */
export const BrowserWebPage = ({ ref, url, label, onProgress, onNavigate, onFailure }: WebPageProps): ReactNode => {
  const pagesDeep = useRef(0);

  useImperativeHandle(ref, () => ({
    goBack: () => {
      // Going back is a load too.
      pagesDeep.current -= 2;
      history.back();
    },
  }));

  // An iframe reports no error either, so the site is asked directly.
  const fail = useEffectEvent(() => onFailure());
  useEffect(() => {
    const probe = new AbortController();
    fetch(url, { mode: 'no-cors', signal: probe.signal }).catch(() => probe.signal.aborted || fail());
    return () => probe.abort();
  }, [url]);

  return (
    <iframe
      title={label}
      src={url}
      sandbox="allow-scripts allow-forms allow-downloads allow-popups"
      style={{ flex: 1, border: 0, background: 'white', colorScheme: 'light' }}
      onLoad={() => {
        pagesDeep.current += 1;
        onProgress(1);
        onNavigate({ url, canGoBack: pagesDeep.current > 1 });
      }}
    />
  );
};
