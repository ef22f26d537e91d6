import type { ReactElement } from 'react';
import { IconButton } from '../../components/controls/IconButton';
import { useTranslate } from '../../hooks/language/useTranslate';
import type { Zoom } from './useZoom';

export function ZoomButton({ zoom }: { zoom: Zoom }): ReactElement {
  const t = useTranslate();
  return (
    <IconButton
      icon={zoom.isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
      label={t(zoom.isZoomed ? 'viewer.zoomOut' : 'viewer.zoomIn')}
      onPress={zoom.toggle}
    />
  );
}
