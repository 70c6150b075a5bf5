export const photoFolder = (job) => `${job.businessId}/${job.id}`;

export const thumbPath = (storagePath) => storagePath.replace(/\.jpg$/, '-thumb.jpg');
