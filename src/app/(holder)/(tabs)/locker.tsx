export { LockerScreen as default } from "@/components/locker/LockerScreen";
