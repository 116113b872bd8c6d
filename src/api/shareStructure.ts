import { replaceEqualDeep } from '@tanstack/react-query';
import { getChildren, isEntity, type Entity } from './entities';

function listEntities(data: unknown): Entity[] {
  return isEntity(data) ? [data] : (getChildren(data)?.values.flatMap(listEntities) ?? []);
}

/**
 * The `structuralSharing` of every query: reuses the unchanged parts of `previousData`, and matches
 * list items by id. The default matches by index, so one insertion would render every later row.
 */
export function shareStructure(previousData: unknown, data: unknown): unknown {
  const previousEntities = new Map(listEntities(previousData).map(entity => [entity.id, entity]));

  function shareNode(previousNode: unknown, node: unknown): unknown {
    const children = getChildren(node);
    if (!children || node === previousNode) {
      return replaceEqualDeep(isEntity(node) ? previousEntities.get(node.id) : previousNode, node);
    }
    const previousValues = getChildren(previousNode)?.values ?? [];
    const values = children.values.map((value, index) => shareNode(previousValues[index], value));
    const isUnchanged =
      values.length === previousValues.length &&
      values.every((value, index) => value === previousValues[index]);
    const sharedNode = { ...(node as object), [children.key]: values };
    return isUnchanged ? replaceEqualDeep(previousNode, sharedNode) : sharedNode;
  }

  return previousData === undefined ? data : shareNode(previousData, data);
}
