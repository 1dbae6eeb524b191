import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { LinkRow } from '@/components/LinkRow';
import { formatMegahertz } from '@/components/logbook/contactText';
import { listOwnContacts, type Activation } from '@/core/logbook/activation';
import { formatDateWithWeekday } from '@/core/logbook/utcDateTime';
import { formatCount } from '@/core/text/formatCount';

import { ReferenceProgressRow } from './ReferenceProgressRow';

export function ActivationSummaryCard({
  activation,
}: {
  activation: Activation;
}) {
  const navigation = useNavigation();
  const contacts = listOwnContacts(activation);
  const problem = findUploadProblem(activation);
  const openEditor = () =>
    navigation.navigate('ActivationEditor', { activationId: activation.id });

  return (
    <Card glow="accent">
      <LinkRow
        title={activation.ownCall || 'No call sign'}
        description={describeState(activation)}
        onPress={openEditor}
      />
      {problem && (
        <Banner
          kind="warning"
          title={problem}
          message="An upload needs one."
          action={{ label: 'Add it', onPress: openEditor }}
        />
      )}
      {activation.references.map((reference) => (
        <Fragment key={reference}>
          <Divider />
          <ReferenceProgressRow
            activation={activation}
            reference={reference}
            canExport={contacts.length > 0}
          />
        </Fragment>
      ))}
    </Card>
  );
}

function describeState(activation: Activation): string {
  const { isRunning, freqMHz, band, firstDateUtc } = activation;
  if (!isRunning) {
    return formatDateWithWeekday(firstDateUtc);
  }
  const tuning = freqMHz ? formatMegahertz(freqMHz) : band;
  return `Running · ${tuning ?? 'no frequency set'}`;
}

function findUploadProblem(activation: Activation): string | null {
  const bandlessCount = listOwnContacts(activation).filter(
    (contact) => contact.band === null,
  ).length;
  if (bandlessCount > 0) {
    return `${formatCount(bandlessCount, 'contact')} without a band`;
  }
  return activation.ownCall ? null : 'Your call sign is missing';
}
