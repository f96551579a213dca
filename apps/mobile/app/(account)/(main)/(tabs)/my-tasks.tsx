export { MyTasksScreen as default } from '@/features/tasks/screens/MyTasksScreen';
