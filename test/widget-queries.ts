import type { WidgetNode } from './fakes/fake-widget-host';

/** `node` and its descendants, in drawing order. */
export function listNodes(node: WidgetNode): WidgetNode[] {
  return [node, ...node.children.flatMap(listNodes)];
}

/** The visible text from left to right and top to bottom, joined with spaces. */
export function getWidgetText(node: WidgetNode): string {
  return listNodes(node)
    .flatMap(({ props }) => props.text ?? [])
    .join(' ');
}

/** The one node whose accessibility label contains `label`. */
export function getNodeByLabel(root: WidgetNode, label: string): WidgetNode {
  const nodes = listNodes(root).filter(({ props }) => props.accessibilityLabel?.includes(label));
  if (nodes.length !== 1) throw new Error(`${nodes.length} widget nodes have the label "${label}"`);
  return nodes[0];
}
