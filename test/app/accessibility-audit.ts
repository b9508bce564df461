import { isHiddenFromAccessibility, screen } from "@testing-library/react-native";
import type { ReactTestInstance } from "react-test-renderer";

/** These have a role of their own. */
const NATIVE_CONTROL_TYPES = ["TextInput", "RCTSwitch", "AndroidSwitch"];

function isHostElement(element: ReactTestInstance): boolean {
  return typeof element.type === "string";
}

function isNativeControl(element: ReactTestInstance): boolean {
  return NATIVE_CONTROL_TYPES.includes(String(element.type));
}

function isExposedControl(element: ReactTestInstance): boolean {
  if (!isHostElement(element) || element.props.accessible === false) return false;
  // Pressable passes onClick to its host view.
  const isControl = isNativeControl(element) || element.props.onClick !== undefined;
  return isControl && !isHiddenFromAccessibility(element);
}

function getAccessibleName(node: ReactTestInstance | string): string {
  if (typeof node === "string") return node;
  if (node.props["aria-hidden"]) return "";
  const label = node.props["aria-label"] ?? node.props.accessibilityLabel;
  return label ?? node.children.map(getAccessibleName).join(" ").trim();
}

function hasAccessibleAncestor({ parent }: ReactTestInstance): boolean {
  if (!parent) return false;
  return (isHostElement(parent) && parent.props.accessible) || hasAccessibleAncestor(parent);
}

function findViolation(control: ReactTestInstance): string | undefined {
  const name = getAccessibleName(control);
  const role = control.props.role ?? control.props.accessibilityRole;
  if (!name) return `a ${role ?? control.type} has no label`;
  if (!role && !isNativeControl(control)) return `"${name}" has no role`;
  // VoiceOver treats an accessible view as one element, and cannot reach a control inside it.
  if (hasAccessibleAncestor(control)) return `"${name}" is inside an accessible view`;
  return undefined;
}

/** Describes each rendered control that a screen reader cannot name or reach. */
export function listAccessibilityViolations(): string[] {
  return screen.UNSAFE_root.findAll(isExposedControl).flatMap(
    (control) => findViolation(control) ?? [],
  );
}
