export { RecentAlerts as default } from "@/components/alert/RecentAlerts";
