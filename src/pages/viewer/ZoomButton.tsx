import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import type { Zoom } from './useZoom';

export function ZoomButton({ zoom }: { zoom: Zoom }): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={zoom.isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
      label={t(zoom.isZoomed ? 'viewer.zoomOut' : 'viewer.zoomIn')}
      onPress={zoom.toggle}
    />
  );
}
