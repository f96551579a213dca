export const tickets = { title: 'Service desk' };
