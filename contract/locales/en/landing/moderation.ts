export const moderation = {
  title: 'Moderation queue',
};
