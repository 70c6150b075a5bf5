const differs = (a, b, fields) => fields.some((field) => a?.[field] !== b?.[field]);

const POINT = ['lat', 'lng'];
const POSITION = [...POINT, 'lastFixAt'];
const ETA = ['etaSeconds', 'etaUpdatedAt', 'isEstimate'];

/** The messages that bring a viewer from one public view of a trip to the next. `before` is null on connecting. */
export function messagesFor(before, view) {
  if (view.endReason) return [{ type: 'end', reason: view.endReason }];

  const { position, destination, etaSeconds, etaUpdatedAt, isEstimate, serverTime } = view;
  const messages = [];
  if (position && differs(before?.position, position, POSITION))
    messages.push({ type: 'position', ...position, serverTime });
  if (before ? differs(before, view, ETA) : etaSeconds !== null)
    messages.push({ type: 'eta', etaSeconds, etaUpdatedAt, isEstimate, serverTime });
  if (!before) return messages;

  if (differs(before.destination, destination, POINT))
    messages.push({ type: 'destination', destination });
  if (view.reminderSent && !before.reminderSent)
    messages.push({ type: 'reminder', minutes: view.reminderMinutes });
  return messages;
}
