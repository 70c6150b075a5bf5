// Apart from the schemas, so that the order form's script can read them without carrying zod.
export const JOB_LIMITS = {
  name: 80,
  addressText: 300,
  unit: 40,
  accessNotes: 500,
  request: 1000,
  notes: 5000,
};

export const PHOTO_PX = 1600;
export const MAX_PHOTOS = 5;
export const MAX_PHOTO_MB = 10;
export const MAX_PHOTO_BYTES = MAX_PHOTO_MB * 1024 * 1024;
