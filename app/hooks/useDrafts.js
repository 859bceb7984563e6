import { onlineManager, useQueryClient } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { useEffect } from 'react';
import { shallowEqual, useDispatch, useSelector, useStore } from 'react-redux';
import { Refusal } from '../../core/refusal.js';
import { draftDropped, draftKept } from '../redux/draftsSlice';
import { DRAFT_KINDS, sendDraft } from '../utils/drafts';
import { QUERY_KEYS, storeRecord } from '../utils/queryClient';
import { useApi } from './useApi';
import { useMosque } from './useMosque';
import { useOnline } from './useOnline';

const inTurn = pLimit(1);

/** The open mosque's drafts. */
export function useDrafts() {
  const { mosqueId } = useMosque();
  return useSelector(
    (state) => Object.values(state.drafts.byId).filter((draft) => draft.mosqueId === mosqueId),
    shallowEqual,
  );
}

/** Every save goes through a draft, so that one made as the connection drops is kept like any other. */
export function useDraft(kind, id) {
  const dispatch = useDispatch();
  const { mosqueId } = useMosque();
  const draft = useSelector((state) => state.drafts.byId[id]);

  /** `shown` is what the form started from, and `edited` its clean values, both with their revision. */
  function keep(shown, edited) {
    const { revision, ...shownValues } = shown;
    const { revision: editedRevision, ...values } = edited;
    const bases = draft ? [...draft.bases, draft.values] : [shownValues];
    dispatch(draftKept({ id, kind, mosqueId, values, bases, revision: draft?.revision ?? revision }));
  }

  /** What a form should show for `record`: the draft while there is one. */
  const formValues = (record) =>
    draft
      ? { ...draft.values, revision: draft.revision }
      : { ...DRAFT_KINDS[kind].valuesOf(record), revision: record.revision };

  return { draft, keep, formValues };
}

async function deliver(draft, { api, store, queryClient }) {
  const latest = () => store.getState().drafts.byId[draft.id];
  const isSameAccount = () => store.getState().session.token === api.token;
  const queryKey = DRAFT_KINDS[draft.kind].queryKey(draft.mosqueId);
  try {
    const saved = await sendDraft(api, draft);
    if (!isSameAccount()) return;
    await storeRecord(queryClient, queryKey, saved);
    // The last status spoke of the settings before these.
    await queryClient.invalidateQueries({ queryKey: QUERY_KEYS.hub(draft.mosqueId) });
    if (latest() === draft) store.dispatch(draftDropped(draft.id));
  } catch (error) {
    if (error.code === 'no_connection') return onlineManager.setOnline(false);
    // First, so that the review of a conflict shows the other change.
    await queryClient.invalidateQueries({ queryKey });
    if (isSameAccount() && latest() === draft)
      store.dispatch(draftKept({ ...draft, refusal: Refusal.from(error).toJSON() }));
  }
}

/** Sends the drafts that wait, one at a time, whenever the server can be reached. Mounted once. */
export function useDraftSender() {
  const api = useApi();
  const store = useStore();
  const queryClient = useQueryClient();
  const isOnline = useOnline();
  const drafts = useSelector((state) => state.drafts.byId);

  useEffect(() => {
    for (const draft of Object.values(drafts).filter(({ refusal }) => !refusal)) {
      inTurn(() => {
        const { session, drafts: current } = store.getState();
        const isDue = session.token && session.token === api?.token && current.byId[draft.id] === draft;
        return isDue && onlineManager.isOnline() && deliver(draft, { api, store, queryClient });
      });
    }
  }, [api, drafts, isOnline, queryClient, store]);
}
