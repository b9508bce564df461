import type { Stat } from "@/components/shared/stat-row";
import type { DiagnosticScanData, ReadinessMonitor } from "@/domain/entities";
import { getMonitorLabel } from "@/domain/obd/monitors";
import { type CodeStatus, listScanCodes, type ScanCodes } from "@/domain/obd/scans";
import type { Tone } from "@/theme/colors";
import { formatCount } from "@/utils/text";

interface CodeStatusPresentation {
  title: string;
  badgeLabel: string;
  tone: Tone;
  explanation: string;
}

export const CODE_STATUS_PRESENTATIONS: Record<CodeStatus, CodeStatusPresentation> = {
  stored: {
    title: "Stored",
    badgeLabel: "Active",
    tone: "danger",
    explanation: "The vehicle has confirmed this fault.",
  },
  pending: {
    title: "Pending",
    badgeLabel: "Unconfirmed",
    tone: "warning",
    explanation: "Seen on a recent drive. The vehicle stores it if it happens again.",
  },
  permanent: {
    title: "Permanent",
    badgeLabel: "Needs a drive",
    tone: "neutral",
    explanation: "No tool can clear it. It goes once the vehicle passes its own test on the road.",
  },
};

export function formatScanTitle(scan: ScanCodes): string {
  const codeCount = listScanCodes(scan).length;
  return `${codeCount === 0 ? "No codes" : formatCount(codeCount, "code")} found`;
}

export function getScanTone(scan: ScanCodes): Tone {
  if (scan.codes.length > 0) return "danger";
  return listScanCodes(scan).length > 0 ? "warning" : "success";
}

export function getScanOriginLabel(scan: DiagnosticScanData): string | undefined {
  if (scan.afterClearingCodes) return "After clearing";
  return scan.enteredManually ? "Typed in" : undefined;
}

export function getScanStats({
  voltage,
  checkEngineLightOn,
  readinessMonitors = [],
}: DiagnosticScanData): Stat[] {
  const stats: Stat[] = [];
  if (voltage) stats.push({ label: "Battery", value: `${Number(voltage).toFixed(1)} V` });
  if (checkEngineLightOn !== undefined) {
    stats.push({ label: "Check engine light", value: checkEngineLightOn ? "On" : "Off" });
  }
  if (readinessMonitors.length > 0) {
    const readyCount = readinessMonitors.filter(({ ready }) => ready).length;
    stats.push({ label: "Monitors ready", value: `${readyCount} of ${readinessMonitors.length}` });
  }
  return stats;
}

export function formatReadinessSummary(monitors: readonly ReadinessMonitor[]): string {
  const incompleteMonitors = monitors.filter(({ ready }) => !ready);
  if (incompleteMonitors.length === 0) return "All monitors ready";
  if (incompleteMonitors.length > 1) return `${incompleteMonitors.length} monitors not ready`;
  return `${getMonitorLabel(incompleteMonitors[0].name)} not ready`;
}
