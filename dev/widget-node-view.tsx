// Imitates the library's native renderer, which builds LinearLayout, FrameLayout and TextView from the same tree.
import type { ReactElement } from 'react';
import { type DimensionValue, Pressable, Text, type TextStyle, View, type ViewStyle } from 'react-native';

import type { WidgetNode } from '@test/fakes/fake-widget-host';

type NodeProps = WidgetNode['props'];
type Alignment = 'flex-start' | 'center' | 'flex-end';

// The bits of android.view.Gravity for one axis. The vertical ones are shifted left by 4.
const GRAVITY_AXIS_MASK = 0b111;
const ALIGNMENTS_BY_GRAVITY: Record<number, Alignment> = { 0b001: 'center', 0b101: 'flex-end' };

function toAlignment(gravity: number): Alignment {
  return ALIGNMENTS_BY_GRAVITY[gravity & GRAVITY_AXIS_MASK] ?? 'flex-start';
}

function toDimension(size: NodeProps['width']): DimensionValue | undefined {
  if (size === 'match_parent') return '100%';
  return size === 'wrap_content' ? undefined : size;
}

function createBoxStyle({ margin, padding, borderRadius, weight = 0, ...props }: NodeProps): ViewStyle {
  return {
    width: toDimension(props.width),
    height: toDimension(props.height),
    maxWidth: '100%',
    flexGrow: weight,
    flexShrink: weight,
    overflow: 'hidden',
    marginLeft: margin?.left,
    marginTop: margin?.top,
    marginRight: margin?.right,
    marginBottom: margin?.bottom,
    paddingLeft: padding?.left,
    paddingTop: padding?.top,
    paddingRight: padding?.right,
    paddingBottom: padding?.bottom,
    backgroundColor: props.backgroundColor,
    borderWidth: props.borderWidth?.left,
    borderColor: props.borderColor?.left,
    borderTopLeftRadius: borderRadius?.topLeft,
    borderTopRightRadius: borderRadius?.topRight,
    borderBottomLeftRadius: borderRadius?.bottomLeft,
    borderBottomRightRadius: borderRadius?.bottomRight,
  };
}

function createLinearLayoutStyle({ orientation, gravity = 0, separator }: NodeProps): ViewStyle {
  const horizontal = toAlignment(gravity);
  const vertical = toAlignment(gravity >> 4);
  return orientation === 'HORIZONTAL'
    ? { flexDirection: 'row', justifyContent: horizontal, alignItems: vertical, gap: separator?.size }
    : { justifyContent: vertical, alignItems: horizontal, gap: separator?.size };
}

function createTextStyle({ color, fontSize = 12, fontWeight, textAlign }: NodeProps): TextStyle {
  // A TextView with the default font padding is about a third taller than its font size.
  return {
    color,
    fontSize,
    lineHeight: fontSize * 1.33,
    fontWeight: fontWeight as TextStyle['fontWeight'],
    textAlign,
  };
}

function hasClickAction(node: WidgetNode): boolean {
  return node.props.clickAction !== undefined || node.children.some(hasClickAction);
}

interface WidgetNodeViewProps {
  node: WidgetNode;
  isOverlapping?: boolean;
  onClick: (node: WidgetNode) => void;
}

export function WidgetNodeView({ node, isOverlapping, onClick }: WidgetNodeViewProps): ReactElement {
  const { type, props } = node;
  if (type === 'TextWidget') {
    return (
      <Text
        numberOfLines={props.maxLines}
        style={[createBoxStyle(props) as TextStyle, createTextStyle(props)]}
      >
        {props.text}
      </Text>
    );
  }

  const style: ViewStyle = {
    ...createBoxStyle(props),
    ...createLinearLayoutStyle(props),
    ...(isOverlapping && { position: 'absolute', pointerEvents: 'box-none' }),
  };
  const children = node.children.map((child, index) => (
    <WidgetNodeView key={index} node={child} isOverlapping={type === 'FrameLayoutWidget'} onClick={onClick} />
  ));
  if (props.clickAction === undefined) return <View style={style}>{children}</View>;
  return (
    <Pressable
      // A role on a node with clickable descendants would nest HTML buttons.
      role={node.children.some(hasClickAction) ? undefined : 'button'}
      aria-label={props.accessibilityLabel}
      onPress={() => onClick(node)}
      style={({ pressed }) => [style, pressed && { opacity: 0.7 }]}
    >
      {children}
    </Pressable>
  );
}
