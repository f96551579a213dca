import { RefreshableContent } from '@/components/states/QueryView';
import { MyTasksSection } from '@/features/tasks/components/MyTasksSection';
import { useMyTasks } from '@/features/tasks/hooks/useMyTasks';

export function StaffDashboard() {
  const { query } = useMyTasks();

  return (
    <RefreshableContent query={query}>
      <MyTasksSection />
    </RefreshableContent>
  );
}
