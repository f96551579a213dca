import { getDemoAccount, getDemoPropertyId, getFirstItemId } from '../../support';
import type { Scene } from './scenes';

/** Opens, as the demo owner, the first record that the API lists at `resourcePath` for `query`. */
export function openDemoRecord(
  resourcePath: string,
  query: string,
  subpath = '',
): Scene['arrange'] {
  return async () => {
    const account = getDemoAccount('owner');
    const propertyId = await getDemoPropertyId();
    const id = await getFirstItemId(account, `${resourcePath}?propertyId=${propertyId}&${query}`);
    return { account, propertyId, path: `${resourcePath}/${id}${subpath}` };
  };
}
