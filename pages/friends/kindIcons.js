export const KIND_ICONS = {
  friend: 'account-heart-outline',
  mentor: 'compass-outline',
  accountability: 'handshake-outline',
};
