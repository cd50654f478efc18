import '../backend/src/delivery/cli/main';
