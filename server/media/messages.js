import { defineMessages } from '../../core/messages.js';
import { Refusal } from '../Refusal.js';

const say = defineMessages('media', {
  quota:
    'This image does not fit in your {{limit}} of storage. Delete some images, or subscribe for more space.',
  quota_subscriber:
    'This image does not fit in your {{limit}} of storage. Delete some images to make room.',
  not_an_image: 'This is not an image that can be read. Use a JPEG, PNG or WebP file.',
  too_many_pixels: 'This image is too large. Shrink it to {{side}} pixels on its long side.',
  key_taken: 'This image belongs to another account.',
  no_such_image: 'This image is not available.',
  not_your_image: 'Upload this image before you use it.',
  storage_unavailable: 'The server cannot reach its image storage. Try again in a moment.',
});

export const refusal = (status, code, { details, cause, ...values } = {}) =>
  new Refusal(status, code, say(code, values), { details, cause });
