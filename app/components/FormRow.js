import { useState } from 'react';
import { useOnline } from '../hooks/useOnline';
import { useTranslation } from '../hooks/useTranslation';
import ActionRow from './ActionRow';
import FormDialog from './FormDialog';
import Notice from './Notice';

/** An ActionRow that opens a FormDialog for the server. `doneText` confirms a change that shows nowhere else. */
export default function FormRow({ testID, icon, label, destructive, disabled, doneText, onSubmit, ...form }) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const [isOpen, setOpen] = useState(false);
  const [isDone, setDone] = useState(false);

  function open() {
    setDone(false);
    setOpen(true);
  }

  return (
    <>
      <ActionRow
        testID={testID}
        icon={icon}
        label={label}
        destructive={destructive}
        disabled={disabled || !isOnline}
        onPress={open}
      />
      {isDone && <Notice tone="success" text={doneText} />}
      {isOpen && (
        <FormDialog
          title={label}
          destructive={destructive}
          submitLabel={destructive ? label : t('common.save')}
          onSubmit={(values) => onSubmit(values).then(() => setDone(true))}
          onClose={() => setOpen(false)}
          {...form}
        />
      )}
    </>
  );
}
