import type { Invitation } from '../../features/invitations/invitation-view';
import { getAssetPath } from '../assets';

function formatRounds({ roundCount, roundMinutes }: Invitation): string {
  return roundCount === 1
    ? `One chat of ${roundMinutes} minutes`
    : `${roundCount} chats of ${roundMinutes}\u00a0minutes each`;
}

export function FormatSteps({ invitation }: { invitation: Invitation }) {
  const steps = [
    { image: 'arrive', title: 'Check in', detail: 'Say hi and get your first table' },
    { image: 'talk', title: 'Swap tables', detail: formatRounds(invitation) },
    { image: 'match', title: 'Pick privately', detail: 'If it’s mutual, you can message' },
  ];
  return (
    <section>
      <h2>How the evening works</h2>
      <ol class="steps">
        {steps.map(({ image, title, detail }, index) => (
          <li>
            <img src={getAssetPath(`images/step-${image}.svg`)} alt="" width={110} height={76} />
            <strong>
              {index + 1}. {title}
            </strong>
            <p class="secondary">{detail}</p>
          </li>
        ))}
      </ol>
    </section>
  );
}
