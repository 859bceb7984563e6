import { useEffect } from 'react';
import { useTranslation } from '../../hooks/useTranslation';
import { keepScreenAwake } from '../../utils/keepAwake';
import Button from '../Button';
import Notice from '../Notice';
import SaveButton from '../SaveButton';
import ProgressLine from './ProgressLine';

/** Sending the same again can mend these. Other refusals need a change first. */
const PASSING_FAULTS = ['no_connection', 'internal', 'server_busy', 'too_many_uploads', 'rate_limited'];

function Uploading({ percent, onCancel }) {
  const { t } = useTranslation();
  // A phone that locks itself stops sending.
  useEffect(() => keepScreenAwake('upload'), []);
  const isSent = percent === 100;
  return (
    <>
      <ProgressLine
        testID="upload-progress"
        percent={percent}
        label={t(isSent ? 'editor.checking' : 'editor.uploading')}
        figure={`${percent}%`}
      />
      <Button
        testID="cancel-upload"
        kind="outlined"
        label={t('editor.cancelUpload')}
        loading={isSent}
        onPress={onCancel}
      />
    </>
  );
}

/** `saving` is that of useSaveRecording. */
export default function EditorFooter({ saving, disabled }) {
  const { t, refusalText } = useTranslation();
  const { error, percentSent, isPending, cancel } = saving;
  if (percentSent !== null) return <Uploading percent={percentSent} onCancel={cancel} />;
  const retry = PASSING_FAULTS.includes(error?.code) && { icon: 'refresh-cw', label: t('common.retry') };
  return (
    <>
      {error && <Notice testID="save-error" title={t('editor.notSaved')} text={refusalText(error)} />}
      <SaveButton loading={isPending} disabled={disabled} {...retry} />
    </>
  );
}
