const ICONS = {
  instagram: 'instagram',
  tiktok: 'music',
  bluesky: 'cloud',
  youtube: 'youtube',
  twitch: 'twitch',
  facebook: 'facebook',
  kofi: 'coffee',
  patreon: 'heart',
  website: 'globe',
};

export const socialIcon = (network) => ICONS[network] ?? 'at-sign';
