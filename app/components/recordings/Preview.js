import { useTranslation } from '../../hooks/useTranslation';
import { formatDuration } from '../../utils/format';
import Button from '../Button';
import Notice from '../Notice';
import ProgressLine from './ProgressLine';

/** `preview` is that of usePreview, if it is this sound's. */
export function PreviewButton({ preview, disabled, onPlay, onStop, ...props }) {
  const { t } = useTranslation();
  const isRunning = Boolean(preview) && !preview.error;
  return (
    <Button
      testID="preview"
      kind="outlined"
      icon={isRunning ? 'square' : 'headphones'}
      label={t(isRunning ? 'library.stopPreview' : 'library.preview')}
      disabled={disabled && !isRunning}
      onPress={isRunning ? onStop : onPlay}
      {...props}
    />
  );
}

/** The figure counts from `zeroSec`: the library shows the time as it is heard, the editor the place in the file. */
export function PreviewProgress({ preview, startSec, endSec, zeroSec = 0 }) {
  const { t, refusalText } = useTranslation();
  if (!preview) return null;
  const { error, positionSec, percentLoaded } = preview;
  if (error)
    return <Notice text={error.name === 'Refusal' ? refusalText(error) : t('library.previewFailed')} />;
  if (positionSec === null) {
    const figure = percentLoaded === undefined ? '' : `${percentLoaded}%`;
    return <ProgressLine percent={percentLoaded ?? 0} label={t('common.loading')} figure={figure} />;
  }
  const share = (positionSec - startSec) / (endSec - startSec) || 0;
  return (
    <ProgressLine
      testID="preview-progress"
      percent={100 * Math.min(1, Math.max(0, share))}
      label={t('library.previewing')}
      figure={formatDuration(positionSec - zeroSec)}
    />
  );
}
