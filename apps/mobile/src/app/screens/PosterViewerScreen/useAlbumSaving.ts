import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { createPosterSaver, type SaveStatus } from '../../../usecases/posterSaver';
import { useServices } from '../../stores/useServices';

type AlbumSaving = {
  status: SaveStatus;
  denied: boolean;
  save: () => void;
  openSettings: () => void;
  dismissDenial: () => void;
};

/** Saves the poster at `url`, and tells the student how it went, also after the viewer has closed. */
export const useAlbumSaving = (url: string): AlbumSaving => {
  const { t } = useTranslation(['posters', 'common']);
  const services = useServices();
  const { toasts, ports } = services;
  const [saver] = useState(() => createPosterSaver(services));
  const [denied, setDenied] = useState(false);

  const save = async (): Promise<void> => {
    const outcome = await saver.save(url);
    if (!outcome) return;
    if (outcome === 'denied') return setDenied(true);
    const mayPass = outcome === 'stalled' || outcome === 'failed';
    toasts.show({
      message: t(`outcome.${outcome}`),
      action: mayPass ? { label: t('common:retry'), onPress: save } : undefined,
    });
  };

  return {
    status: useStore(saver.store, (statuses) => statuses[url]),
    denied,
    save,
    openSettings: () => {
      setDenied(false);
      ports.device.openSettings().catch(() => toasts.show({ message: t('deniedTitle') }));
    },
    dismissDenial: () => setDenied(false),
  };
};
