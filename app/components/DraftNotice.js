import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useOnline } from '../hooks/useOnline';
import { useTranslation } from '../hooks/useTranslation';
import { draftDropped, draftKept } from '../redux/draftsSlice';
import { onTopOf } from '../utils/drafts';
import Button from './Button';
import DiscardDialog from './DiscardDialog';
import Notice from './Notice';
import TheirChanges from './TheirChanges';

/** The button's label, and the draft that it sends. */
function remedyFor(draft, record) {
  if (draft.refusal.code === 'device_deleted') return ['drafts.addAgain', { ...draft, revision: 0 }];
  if (draft.refusal.code === 'stale_revision' && record) return ['drafts.applyOnTop', onTopOf(draft, record)];
  return ['common.retry', draft];
}

/** Says that an edit of `record` waits for a connection or was refused, and offers what can be done about it. */
export default function DraftNotice({ draft, record }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useOnline();
  const [isDiscarding, setDiscarding] = useState(false);
  if (!draft || (isOnline && !draft.refusal)) return null;

  const isConflict = draft.refusal?.code === 'stale_revision';
  const [remedyLabel, remedied] = draft.refusal ? remedyFor(draft, record) : [];
  const wording = draft.refusal
    ? { title: t('drafts.refused'), error: draft.refusal }
    : { tone: 'info', icon: 'upload-cloud', text: t('drafts.waiting') };

  function discard() {
    setDiscarding(false);
    dispatch(draftDropped(draft.id));
  }

  return (
    <Notice testID="draft-notice" {...wording}>
      {isConflict && record && <TheirChanges draft={draft} record={record} />}
      {draft.refusal && (
        <Button
          testID="draft-resend"
          kind="outlined"
          label={t(remedyLabel)}
          onPress={() => dispatch(draftKept({ ...remedied, refusal: null }))}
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
