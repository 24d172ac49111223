export const push = {
  channels: {offers: 'City offers', contests: 'Contests'},
  open: {offers: 'View offer', contests: 'View contest'},
  dismiss: 'Dismiss notification',
};
