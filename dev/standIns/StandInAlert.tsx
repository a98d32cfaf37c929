import { useId, useSyncExternalStore } from 'react';
import type { FakeDialogs } from '../fakes/fakeFeedback';

/** iOS stacks the buttons when a label does not fit half of the alert's width. */
const MAX_INLINE_LABEL_LENGTH = 13;

export function StandInAlert({ dialogs }: { dialogs: FakeDialogs }) {
  const dialog = useSyncExternalStore(dialogs.changes.subscribe, () => dialogs.openDialog);
  const id = useId();
  if (dialog === null) {
    return null;
  }

  const confirmation = dialog.type === 'confirm' ? dialog : null;
  const confirmLabel = confirmation?.confirmLabel ?? 'OK';
  const cancelLabel = confirmation?.cancelLabel ?? 'Cancel';
  const isStacked = Math.max(confirmLabel.length, cancelLabel.length) > MAX_INLINE_LABEL_LENGTH;
  return (
    <div className="alert-backdrop">
      <div
        className="alert"
        role="alertdialog"
        aria-modal
        aria-labelledby={`${id}-title`}
        aria-describedby={`${id}-message`}
      >
        <div className="alert-text">
          <h2 id={`${id}-title`}>{dialog.title}</h2>
          <p id={`${id}-message`}>{dialog.message}</p>
        </div>
        <div className="alert-buttons" data-stacked={isStacked}>
          {confirmation && <button onClick={() => dialogs.answer(false)}>{cancelLabel}</button>}
          <button
            data-destructive={confirmation?.isDestructive}
            onClick={() => dialogs.answer(true)}
          >
            {confirmLabel}
          </button>
        </div>
      </div>
    </div>
  );
}
