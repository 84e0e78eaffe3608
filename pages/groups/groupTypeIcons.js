export const GROUP_TYPE_ICONS = {
  study: 'book-open-page-variant-outline',
  church: 'church-outline',
  ministry: 'hand-heart-outline',
  family: 'home-heart',
  accountability: 'handshake-outline',
};
