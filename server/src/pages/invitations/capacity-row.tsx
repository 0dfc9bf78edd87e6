import type { Invitation } from '../../features/invitations/invitation-view';

function formatAvailability({ isFull, capacity, confirmedCount, waitlistCount }: Invitation) {
  if (isFull) return waitlistCount === 0 ? 'Full' : `Full · ${waitlistCount} waiting`;
  const remainingCapacity = capacity - confirmedCount;
  return remainingCapacity === 1 ? '1 seat left' : `${remainingCapacity} seats left`;
}

export function CapacityRow({ invitation }: { invitation: Invitation }) {
  const { capacity, confirmedCount, isFull } = invitation;
  return (
    <li class="capacity">
      <strong>
        {confirmedCount} of {capacity} going
      </strong>
      <span class={isFull ? 'availability full' : 'availability'}>
        {formatAvailability(invitation)}
      </span>
      <span class="capacity-bar">
        {Array.from({ length: capacity }, (_, index) => (
          <span class={index < confirmedCount ? 'filled' : undefined} />
        ))}
      </span>
    </li>
  );
}
