export const TYPE_ICONS = {
  buy: 'shopping-bag',
  craft: 'tool',
  sew: 'scissors',
  wig: 'wind',
  makeup: 'droplet',
  prop: 'shield',
  other: 'star',
};

export const STATUS_ICONS = {
  to_buy: 'shopping-cart',
  to_make: 'edit-3',
  ordered: 'truck',
  in_progress: 'loader',
  done: 'check',
};

export const STARTER_ICONS = {
  sewn: 'scissors',
  armour: 'layers',
  wig: 'wind',
  prop: 'shield',
  makeup: 'droplet',
  bought: 'shopping-bag',
  con: 'briefcase',
};
