import { endVisit } from '../../../../src/store/thunks/visitThunks';
import { createTestDependencies } from '../../../createTestDependencies';
import { startStore } from '../../../startStore';

it('does not record a visit that showed no data', async () => {
  const { dispatch, getState } = await startStore(createTestDependencies());

  dispatch(endVisit());

  expect(getState().visit.current).toBeNull();
});
