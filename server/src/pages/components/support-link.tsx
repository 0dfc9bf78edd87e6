export function SupportLink({ supportEmail }: { supportEmail: string }) {
  return <a href={`mailto:${supportEmail}`}>{supportEmail}</a>;
}

export function SupportFootnote({ supportEmail }: { supportEmail: string }) {
  return (
    <p class="footnote">
      Need a hand? Write to <SupportLink supportEmail={supportEmail} />.
    </p>
  );
}
