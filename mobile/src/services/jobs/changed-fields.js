// Half of one device's address or window joined to half of another's would be nonsense.
const TOGETHER = [
  ['addressText', 'placeId', 'lat', 'lng', 'approximate'],
  ['scheduledDate', 'windowStart', 'windowEnd'],
];

const comparable = (field, value) =>
  field === 'customer' ? `${value?.name}\n${value?.phone}` : (value ?? '');

/** Only what differs from the job, so that another device's changes to other fields survive. */
export function changedFields(job, changes) {
  const differs = (field) =>
    changes[field] !== undefined &&
    comparable(field, changes[field]) !== comparable(field, job[field]);
  const groupOf = (field) => TOGETHER.find((group) => group.includes(field)) ?? [field];
  return Object.fromEntries(
    Object.entries(changes).filter(([field]) => groupOf(field).some(differs)),
  );
}
