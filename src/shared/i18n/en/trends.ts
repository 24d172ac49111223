export const trends = {
  title: 'Trends',
  topic: 'Topic',
  readMore: 'Read more',
  empty: {
    title: 'No trends yet',
    topicTitle: 'Nothing on this topic yet',
    description: 'Our editors are on it. Check back soon.',
    showAll: 'Show all topics',
  },
};
