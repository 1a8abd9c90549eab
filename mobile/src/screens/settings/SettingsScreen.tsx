import appConfig from '../../../app.json';
import { Text } from '../../components/display/Text';
import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import { RowCard } from '../../components/layout/RowCard';
import { SectionHeading } from '../../components/layout/SectionHeading';
import { useParentNavigation } from '../../navigation/types';
import { useParent } from '../../queries/account';
import { SignOutSheet } from '../account/SignOutSheet';
import { DataCard } from './DataCard';
import { DeleteFamilySheet } from './DeleteFamilySheet';
import { FamilyBanner } from './FamilyBanner';
import { FamilyCard } from './FamilyCard';
import { KioskCard } from './KioskCard';
import { PersonaliseCard } from './PersonaliseCard';
import { SettingsRow, SheetRow } from './SettingsRow';

export function SettingsScreen() {
  const navigation = useParentNavigation();
  const parent = useParent();

  return (
    <Page header={<PageHeader title="Settings" />}>
      <FamilyBanner />
      <FamilyCard />

      <SectionHeading title="Make it yours" />
      <PersonaliseCard />

      <SectionHeading title="Kiosk" />
      <KioskCard />

      <SectionHeading title="Your data" />
      <DataCard />

      <SectionHeading title="You" />
      <RowCard>
        <SettingsRow
          icon="person"
          hue="pink"
          title="Account"
          subtitle={parent.email}
          onPress={() => navigation.navigate('Account')}
        />
        <SheetRow icon="log-out" hue="orange" title="Sign out" sheet={SignOutSheet} />
      </RowCard>
      <RowCard>
        <SheetRow
          icon="trash"
          hue="coral"
          title="Delete family"
          titleColor="danger"
          sheet={DeleteFamilySheet}
        />
      </RowCard>

      <Text variant="footnote" color="textSecondary" align="center">
        {`Tallyberry ${appConfig.expo.version}`}
      </Text>
    </Page>
  );
}
