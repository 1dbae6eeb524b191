import { createConfirmationStore } from './confirmationStore';

const REQUEST = {
  title: 'Delete?',
  message: 'This cannot be undone.',
  confirmLabel: 'Delete',
};

test.each([true, false])(
  'a request resolves to the answer %p',
  async (answer) => {
    const { requestConfirmation, answerRequest } =
      createConfirmationStore().getState();
    const result = requestConfirmation(REQUEST);

    answerRequest(answer);

    expect(await result).toBe(answer);
  },
);

test('a newer request cancels the pending one', async () => {
  const { requestConfirmation } = createConfirmationStore().getState();
  const firstResult = requestConfirmation(REQUEST);

  requestConfirmation(REQUEST);

  expect(await firstResult).toBe(false);
});
