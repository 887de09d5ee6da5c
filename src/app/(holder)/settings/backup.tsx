export { BackupAddress as default } from "@/components/account/BackupAddress";
