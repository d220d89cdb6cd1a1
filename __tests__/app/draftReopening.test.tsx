import { screen, waitFor } from '@testing-library/react-native';
import { NOTES_LABEL, openNewConsultation } from '../support/consultations';
import { fillField, findField, pressButton } from '../support/userActions';
import { blockOutboxWrites } from '../offline/support/blockOutboxWrites';

test('a draft that is reopened during a slow storage write continues from the latest text', async () => {
  const { device, expectStored } = await openNewConsultation();
  await fillField(NOTES_LABEL, 'Stored.');
  await screen.findByText(/Saved on this phone/);
  const unblockWrites = blockOutboxWrites(device);
  await fillField(NOTES_LABEL, 'Stored. Latest.');

  await pressButton('Back');
  await waitFor(() => expect(screen.queryByText(NOTES_LABEL, { includeHiddenElements: true })).not.toBeOnTheScreen());
  await pressButton(/^(Start|Continue) consultation/);

  expect(await findField(NOTES_LABEL)).toHaveDisplayValue('Stored. Latest.');
  await fillField('Assessment', 'Added.');
  unblockWrites();
  await pressButton('Back');
  await expectStored({ notes: 'Stored. Latest.', assessment: 'Added.' });
});
