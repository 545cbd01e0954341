// A block is `{collection, listName, jsonById, fragment}`: consecutive elements of one list of a page's
// `changes`, serialized and compressed once for all devices.
import {groupBy, memoize, sumBy} from 'es-toolkit';
import {createFragment, createShortFragment} from './fragments.js';

const getSyntaxFragment = memoize(createShortFragment);

const COMMA = createShortFragment(',');

/** Converts the `changes` of `fillPage`. The blocks lack their fragments until `compressBlocks`. */
export function listBlocks(changes) {
  return Object.entries(changes).flatMap(([collection, lists]) =>
    Object.entries(lists)
      .filter(([, jsonById]) => jsonById.size > 0)
      .map(([listName, jsonById]) => ({collection, listName, jsonById})),
  );
}

export async function compressBlocks(blocks) {
  await Promise.all(
    blocks.map(async block => {
      block.fragment = await createFragment(
        [...block.jsonById.values()].join(),
      );
    }),
  );
}

export function sumBlockBytes(blocks) {
  return sumBy(blocks, block => block.fragment.length);
}

/** Returns the fragments of the JSON of `{...fields, changes}`, where `blocks` hold the changes. */
export function listPageFragments(blocks, fields) {
  const fragments = [
    createShortFragment(`${JSON.stringify(fields).slice(0, -1)},"changes":{`),
  ];
  function appendList(openingText, group, listName) {
    fragments.push(getSyntaxFragment(openingText));
    group
      .filter(block => block.listName === listName)
      .forEach(({fragment}, index) => {
        if (index > 0) {
          fragments.push(COMMA);
        }
        fragments.push(fragment);
      });
  }
  Object.entries(groupBy(blocks, block => block.collection)).forEach(
    ([collection, group], index) => {
      appendList(
        `${index > 0 ? ',' : ''}"${collection}":{"records":[`,
        group,
        'records',
      );
      appendList('],"deletedIds":[', group, 'deletedIds');
      fragments.push(getSyntaxFragment(']}'));
    },
  );
  fragments.push(getSyntaxFragment('}}'));
  return fragments;
}
