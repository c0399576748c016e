import VCard from 'vcard-creator';
import { describeSocial } from '../../core/profiles/socials.js';

/** A vCard of a public profile. `photo` is JPEG bytes, so that it outlives the link. */
export function contactCardOf(profile, { link, photo }) {
  const card = new VCard()
    .addName({ givenName: profile.displayName })
    .addNickname(profile.username)
    .addUrl({ url: link });
  for (const { network, handle, url } of profile.socials) {
    // Android's contacts keep only plain addresses; iOS also files a social under its network.
    const address = describeSocial({ network, handle, url }).url;
    card.addUrl({ url: address });
    if (network) {
      const params = `type=${network};x-user=${handle}`;
      card.addCustomProperty({ name: 'X-SOCIALPROFILE', params, value: address });
    }
  }
  if (profile.bio) card.addNote(profile.bio);
  if (photo) card.addPhoto({ image: photo.toString('base64') });
  return card.toString();
}
