import { Avatar } from '@/components/display/Avatar';
import { IconTile } from '@/components/display/IconTile';

import type { Member } from '../members';

export function MemberAvatar({ member }: { member: Member }) {
  return member.isInvited ? (
    <IconTile icon="mail-outline" tone="warning" isRound />
  ) : (
    <Avatar name={member.name} />
  );
}
