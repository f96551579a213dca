import { RefreshableContent } from '@/components/states/QueryView';
import { MyTasksSection } from '@/features/tasks/components/MyTasksSection';
import { useMyTasks } from '@/features/tasks/hooks/useMyTasks';
import { MyTicketsSection } from '@/features/tickets/components/MyTicketsSection';

export function StaffDashboard() {
  const { query } = useMyTasks();

  return (
    <RefreshableContent query={query}>
      <MyTasksSection />
      <MyTicketsSection />
    </RefreshableContent>
  );
}
