import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useOnline } from '../hooks/useOnline';
import { useTranslation } from '../hooks/useTranslation';
import { draftDropped, draftKept } from '../redux/draftsSlice';
import Button from './Button';
import DiscardDialog from './DiscardDialog';
import Notice from './Notice';

/** Says that an edit waits for a connection or was refused, and offers what can be done about it. */
export default function DraftNotice({ draft }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useOnline();
  const [isDiscarding, setDiscarding] = useState(false);
  if (!draft || (isOnline && !draft.refusal)) return null;

  const isConflict = draft.refusal?.code === 'stale_revision';
  const wording = draft.refusal
    ? { title: t('drafts.refused'), error: draft.refusal }
    : { tone: 'info', icon: 'upload-cloud', text: t('drafts.waiting') };

  function discard() {
    setDiscarding(false);
    dispatch(draftDropped(draft.id));
  }

  return (
    <Notice testID="draft-notice" {...wording}>
      {draft.refusal && (
        <Button
          testID="draft-resend"
          kind="outlined"
          label={t(isConflict ? 'drafts.applyOnTop' : 'common.retry')}
          onPress={() => dispatch(draftKept({ ...draft, refusal: null, onTop: isConflict }))}
        />
      )}
      <Button
        testID="draft-discard"
        kind="text"
        label={t('drafts.discard')}
        onPress={() => setDiscarding(true)}
      />
      <DiscardDialog visible={isDiscarding} onConfirm={discard} onCancel={() => setDiscarding(false)} />
    </Notice>
  );
}
