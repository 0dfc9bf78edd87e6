import { Icon } from '@/components/ui/icon';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { SectionTitle } from '@/components/ui/section-title';
import { Spinner } from '@/components/ui/spinner';
import { useExportAccount } from '@/hooks/account/use-account-data';
import { useLegalPages } from '@/hooks/app/use-legal-pages';

export function DataSection() {
  const { openPrivacyPolicy, openTerms } = useLegalPages();
  const { mutate: exportAccount, isPending } = useExportAccount();
  const linkIcon = <Icon name="open-outline" color="textSecondary" />;

  return (
    <>
      <SectionTitle>Your data</SectionTitle>
      <RowGroup>
        <ListRow
          title="Download my data"
          icon="download"
          offlineAction="download your data"
          aria-busy={isPending}
          isDisabled={isPending}
          trailing={isPending ? <Spinner /> : null}
          onPress={() => exportAccount()}
        />
        <ListRow
          role="link"
          title="Privacy policy"
          icon="lock-closed"
          trailing={linkIcon}
          onPress={openPrivacyPolicy}
        />
        <ListRow
          role="link"
          title="Terms of use"
          icon="document-text"
          trailing={linkIcon}
          onPress={openTerms}
        />
      </RowGroup>
    </>
  );
}
