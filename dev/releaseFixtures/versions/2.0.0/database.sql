
/*!40101 SET @OLD_CHARACTER_SET_CLIENT=@@CHARACTER_SET_CLIENT */;
/*!40101 SET @OLD_CHARACTER_SET_RESULTS=@@CHARACTER_SET_RESULTS */;
/*!40101 SET @OLD_COLLATION_CONNECTION=@@COLLATION_CONNECTION */;
/*!50503 SET NAMES utf8mb4 */;
/*!40103 SET @OLD_TIME_ZONE=@@TIME_ZONE */;
/*!40103 SET TIME_ZONE='+00:00' */;
/*!40014 SET @OLD_UNIQUE_CHECKS=@@UNIQUE_CHECKS, UNIQUE_CHECKS=0 */;
/*!40014 SET @OLD_FOREIGN_KEY_CHECKS=@@FOREIGN_KEY_CHECKS, FOREIGN_KEY_CHECKS=0 */;
/*!40101 SET @OLD_SQL_MODE=@@SQL_MODE, SQL_MODE='NO_AUTO_VALUE_ON_ZERO' */;
/*!40111 SET @OLD_SQL_NOTES=@@SQL_NOTES, SQL_NOTES=0 */;
DROP TABLE IF EXISTS `account_codes`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `account_codes` (
  `account` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `accountCode` varchar(128) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  PRIMARY KEY (`account`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `account_codes` WRITE;
/*!40000 ALTER TABLE `account_codes` DISABLE KEYS */;
/*!40000 ALTER TABLE `account_codes` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `accounting_export_documents`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `accounting_export_documents` (
  `exportId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `part` int NOT NULL,
  `position` int NOT NULL,
  `content` mediumtext COLLATE utf8mb4_unicode_ci NOT NULL,
  PRIMARY KEY (`exportId`,`part`,`position`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `accounting_export_documents` WRITE;
/*!40000 ALTER TABLE `accounting_export_documents` DISABLE KEYS */;
INSERT INTO `accounting_export_documents` VALUES ('01a2f884-51cd-777b-9ba1-9c4c3dd29536',1,0,'{\"number\":\"A-DONE\",\"discountPct\":0,\"freightAmount\":1000,\"taxCodeId\":null,\"taxes\":[],\"partner\":{\"name\":\"Confidential Ltd\",\"email\":\"buyer@customer.test\",\"address\":null},\"isCredit\":false,\"date\":\"2027-01-08\",\"paymentDays\":null,\"reference\":null,\"lines\":[{\"sku\":\"ITEM-002\",\"qty\":10,\"unitPrice\":862.43,\"packQty\":null,\"packPrice\":null,\"taxCodeId\":null,\"netAmount\":8624.3,\"name\":\"Part ITEM-002\"}]}'),('01a2f884-51cd-777b-9ba1-9c4c3dd29536',1,1,'{\"number\":\"A-CLAIMED\",\"discountPct\":0,\"freightAmount\":0,\"taxCodeId\":null,\"taxes\":[],\"partner\":{\"name\":\"Confidential Ltd\",\"email\":\"buyer@customer.test\",\"address\":null},\"isCredit\":false,\"date\":\"2027-01-08\",\"paymentDays\":null,\"reference\":null,\"lines\":[{\"sku\":\"ITEM-003\",\"qty\":1,\"unitPrice\":862.43,\"packQty\":null,\"packPrice\":null,\"taxCodeId\":null,\"netAmount\":862.43,\"name\":\"Part ITEM-003\"}]}');
/*!40000 ALTER TABLE `accounting_export_documents` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `accounting_exports`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `accounting_exports` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `family` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `format` varchar(32) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `through` date DEFAULT NULL,
  `settings` mediumtext COLLATE utf8mb4_unicode_ci NOT NULL,
  `currency` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `documentCount` int NOT NULL,
  `total` decimal(24,4) NOT NULL,
  `files` mediumtext COLLATE utf8mb4_unicode_ci,
  `escapedTexts` mediumtext COLLATE utf8mb4_unicode_ci,
  `userName` varchar(255) COLLATE utf8mb4_unicode_ci NOT NULL,
  PRIMARY KEY (`id`),
  KEY `createdAt` (`createdAt`),
  KEY `family` (`family`,`createdAt`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `accounting_exports` WRITE;
/*!40000 ALTER TABLE `accounting_exports` DISABLE KEYS */;
INSERT INTO `accounting_exports` VALUES ('01a2f884-51cd-777b-9ba1-9c4c3dd29536',1,'2027-01-09 03:35:51.013','2027-01-09 03:35:51.013','invoices','quickbooks-invoices',NULL,'{\"dateFormat\":\"YYYY-MM-DD\",\"paymentDays\":30}','USD',2,10486.7300,'[{\"part\":1,\"documentCount\":2,\"total\":10486.73,\"from\":\"2027-01-08\",\"to\":\"2027-01-08\",\"isCreditFile\":false,\"hasTax\":false}]',NULL,'Maren Holt');
/*!40000 ALTER TABLE `accounting_exports` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `acknowledgement_keys`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `acknowledgement_keys` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `secret` char(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  PRIMARY KEY (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `acknowledgement_keys` WRITE;
/*!40000 ALTER TABLE `acknowledgement_keys` DISABLE KEYS */;
INSERT INTO `acknowledgement_keys` VALUES ('ac54b1d9-356e-4227-b76d-b380d231eb3a','d349dc1209b4a7e618dfd0b755b16542e53a85f983aae491665feb0e01689db1');
/*!40000 ALTER TABLE `acknowledgement_keys` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `auth_tokens`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `auth_tokens` (
  `tokenHash` char(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `userId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `lastUsedAt` datetime(3) DEFAULT NULL,
  `badgeId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `enrolmentId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  PRIMARY KEY (`tokenHash`),
  KEY `userId` (`userId`),
  CONSTRAINT `auth_tokens_ibfk_1` FOREIGN KEY (`userId`) REFERENCES `users` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `auth_tokens` WRITE;
/*!40000 ALTER TABLE `auth_tokens` DISABLE KEYS */;
INSERT INTO `auth_tokens` VALUES ('119799c857659338e1939f2dcd5826bf5f1f7ac5fe1fab53c571a4f14e8e6940','01a2f884-4606-711a-9d60-151d600de83b','2027-01-09 03:35:47.980','2027-01-09 03:35:47.977',NULL,NULL),('727f6b30211af05c7763be975d98cc0824eb535770896258c2b4c1a83ae18618','01a2f884-49b9-7218-b7de-48e7155ea772','2027-01-09 03:35:48.927','2027-01-09 03:35:48.925',NULL,NULL),('b47802d167680c1339722714e07d2b0f314ae2971e866fc2a50e4e41eee5aaba','01a2f884-49a3-76e4-8d35-9805b8dd790d','2027-01-09 03:35:48.904','2027-01-09 03:35:48.904',NULL,NULL),('bea519dbd0c3a6942e166e051a7a6dfcb852165071afcb3f197b8659a7a5f963','01a2f884-495f-7655-bb38-2a0f792dd645','2027-01-09 03:35:48.831',NULL,NULL,NULL),('f7c325139914ca0b7deee9f01e98035f9d039485b92da39d07fe65a70d1dcfc9','01a2f884-49b9-7218-b7de-48e7155ea772','2027-01-09 03:35:51.754','2027-01-09 03:35:51.754',NULL,NULL);
/*!40000 ALTER TABLE `auth_tokens` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `badges`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `badges` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `userId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `codeHash` char(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `pinHash` char(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `attemptCount` int NOT NULL,
  `issuedAt` datetime(3) NOT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `userId` (`userId`),
  UNIQUE KEY `codeHash` (`codeHash`),
  CONSTRAINT `badges_ibfk_1` FOREIGN KEY (`userId`) REFERENCES `users` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `badges` WRITE;
/*!40000 ALTER TABLE `badges` DISABLE KEYS */;
/*!40000 ALTER TABLE `badges` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `bin_counts`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `bin_counts` (
  `binId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `countedAt` datetime(3) NOT NULL,
  `txnId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  PRIMARY KEY (`binId`,`countedAt`,`txnId`),
  KEY `txnId` (`txnId`),
  CONSTRAINT `bin_counts_ibfk_1` FOREIGN KEY (`binId`) REFERENCES `bins` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `bin_counts` WRITE;
/*!40000 ALTER TABLE `bin_counts` DISABLE KEYS */;
/*!40000 ALTER TABLE `bin_counts` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `bin_schedules`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `bin_schedules` (
  `binId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `countClass` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `startDate` date NOT NULL,
  `phase` decimal(18,4) NOT NULL,
  PRIMARY KEY (`binId`),
  CONSTRAINT `bin_schedules_ibfk_1` FOREIGN KEY (`binId`) REFERENCES `bins` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `bin_schedules` WRITE;
/*!40000 ALTER TABLE `bin_schedules` DISABLE KEYS */;
/*!40000 ALTER TABLE `bin_schedules` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `bins`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `bins` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `code` varchar(64) COLLATE utf8mb4_unicode_ci NOT NULL,
  `codeKey` varchar(192) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `sortKey` varchar(192) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `barcode` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `kind` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `deleted` tinyint(1) NOT NULL,
  `aisle` int DEFAULT NULL,
  `position` decimal(18,4) DEFAULT NULL,
  `usage` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL DEFAULT 'pick',
  PRIMARY KEY (`id`),
  UNIQUE KEY `codeKey` (`codeKey`,`warehouseId`),
  UNIQUE KEY `barcode` (`barcode`,`warehouseId`),
  KEY `warehouseId` (`warehouseId`,`sortKey`),
  KEY `kind` (`kind`),
  CONSTRAINT `bins_ibfk_1` FOREIGN KEY (`warehouseId`) REFERENCES `warehouses` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `bins` WRITE;
/*!40000 ALTER TABLE `bins` DISABLE KEYS */;
INSERT INTO `bins` VALUES ('00000000-0000-8000-8000-000000000001',1,'2027-01-09 03:35:50.121','2027-01-09 03:35:50.121',NULL,'IN-TRANSIT','IN-TRANSIT','IN-TRANSIT','00000000-0000-8000-8000-000000000001','transit',0,NULL,NULL,'pick'),('01a2f884-45f0-77d3-b519-96f1b5c5d274',1,'2027-01-09 03:35:47.952','2027-01-09 03:35:47.952','01a2f884-45ef-71af-9402-7fa6fb4ba58f','RECEIVING','RECEIVING','RECEIVING','RECEIVING','receiving',0,NULL,NULL,'pick'),('01a2f884-45f0-77d3-b519-9a95fcf0e9eb',1,'2027-01-09 03:35:47.952','2027-01-09 03:35:47.952','01a2f884-45ef-71af-9402-7fa6fb4ba58f','STAGING','STAGING','STAGING','STAGING','staging',0,NULL,NULL,'pick'),('01a2f884-45f0-77d3-b519-9f24170b3d95',1,'2027-01-09 03:35:47.952','2027-01-09 03:35:47.952','01a2f884-45ef-71af-9402-7fa6fb4ba58f','QUARANTINE','QUARANTINE','QUARANTINE','QUARANTINE','quarantine',0,NULL,NULL,'pick'),('01a2f884-45f0-77d3-b519-a0d5ea9fe71b',1,'2027-01-09 03:35:47.952','2027-01-09 03:35:47.952','01a2f884-45ef-71af-9402-7fa6fb4ba58f','AT-CUSTOMER','AT-CUSTOMER','AT-CUSTOMER','AT-CUSTOMER','atCustomer',0,NULL,NULL,'pick'),('01a2f884-49cc-70d4-83f7-3b86bf3a1316',1,'2027-01-09 03:35:48.940','2027-01-09 03:35:48.940','01a2f884-45ef-71af-9402-7fa6fb4ba58f','A-1','A-1','A-011','A-1','storage',0,NULL,NULL,'pick'),('01a2f884-49e3-72fb-afe5-d6cc7c7cc9f6',1,'2027-01-09 03:35:48.963','2027-01-09 03:35:48.963','01a2f884-45ef-71af-9402-7fa6fb4ba58f','A-2','A-2','A-012','A-2','storage',0,NULL,NULL,'pick'),('01a2f884-4e4a-7638-ac2a-3fb16951f720',1,'2027-01-09 03:35:50.090','2027-01-09 03:35:50.090','01a2f884-4e49-713b-b3bb-7cdf40b01c55','RECEIVING','RECEIVING','RECEIVING','RECEIVING','receiving',0,NULL,NULL,'pick'),('01a2f884-4e4a-7638-ac2a-41c5b44b8922',1,'2027-01-09 03:35:50.090','2027-01-09 03:35:50.090','01a2f884-4e49-713b-b3bb-7cdf40b01c55','STAGING','STAGING','STAGING','STAGING','staging',0,NULL,NULL,'pick'),('01a2f884-4e4a-7638-ac2a-47b8ed35aad0',1,'2027-01-09 03:35:50.090','2027-01-09 03:35:50.090','01a2f884-4e49-713b-b3bb-7cdf40b01c55','QUARANTINE','QUARANTINE','QUARANTINE','QUARANTINE','quarantine',0,NULL,NULL,'pick'),('01a2f884-4e4a-7638-ac2a-4a22cc823c7f',1,'2027-01-09 03:35:50.090','2027-01-09 03:35:50.090','01a2f884-4e49-713b-b3bb-7cdf40b01c55','AT-CUSTOMER','AT-CUSTOMER','AT-CUSTOMER','AT-CUSTOMER','atCustomer',0,NULL,NULL,'pick');
/*!40000 ALTER TABLE `bins` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `bom_lines`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `bom_lines` (
  `bomRevisionId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `position` int NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `componentItemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `qtyPer` decimal(18,4) NOT NULL,
  PRIMARY KEY (`bomRevisionId`,`position`),
  UNIQUE KEY `componentItemId` (`componentItemId`,`bomRevisionId`),
  KEY `bom_lines_id` (`id`),
  CONSTRAINT `bom_lines_ibfk_1` FOREIGN KEY (`bomRevisionId`) REFERENCES `bom_revisions` (`id`) ON DELETE CASCADE,
  CONSTRAINT `bom_lines_ibfk_2` FOREIGN KEY (`componentItemId`) REFERENCES `items` (`id`),
  CONSTRAINT `bom_lines_chk_1` CHECK ((`qtyPer` > 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `bom_lines` WRITE;
/*!40000 ALTER TABLE `bom_lines` DISABLE KEYS */;
INSERT INTO `bom_lines` VALUES ('01a2f884-489a-755f-9b18-a8da49a4ada4',0,'01a2f884-488c-7108-bd82-472a56547139','01a2f884-46ce-72cd-bff1-0cbb14f202e6',1.0000);
/*!40000 ALTER TABLE `bom_lines` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `bom_revisions`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `bom_revisions` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `revision` int NOT NULL,
  `status` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `releasedAt` datetime(3) DEFAULT NULL,
  `note` text COLLATE utf8mb4_unicode_ci,
  PRIMARY KEY (`id`),
  UNIQUE KEY `itemId` (`itemId`,`revision`),
  KEY `status` (`status`,`itemId`),
  KEY `bom_revisions_search` (`createdAt`,`id`,`status`,`itemId`,`revision`,`releasedAt`),
  CONSTRAINT `bom_revisions_ibfk_1` FOREIGN KEY (`itemId`) REFERENCES `items` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `bom_revisions` WRITE;
/*!40000 ALTER TABLE `bom_revisions` DISABLE KEYS */;
INSERT INTO `bom_revisions` VALUES ('01a2f884-489a-755f-9b18-a8da49a4ada4',2,'2027-01-09 03:35:48.634','2027-01-09 03:35:48.680','01a2f884-475c-731b-b0f7-ac8cbfd1844f',1,'released','2027-01-09 03:35:48.680',NULL);
/*!40000 ALTER TABLE `bom_revisions` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `booking_demands`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `booking_demands` (
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `endDate` date NOT NULL,
  `bookingId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `number` varchar(48) COLLATE utf8mb4_unicode_ci NOT NULL,
  `startDate` date NOT NULL,
  `qty` int NOT NULL,
  PRIMARY KEY (`itemId`,`endDate`,`bookingId`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `booking_demands` WRITE;
/*!40000 ALTER TABLE `booking_demands` DISABLE KEYS */;
INSERT INTO `booking_demands` VALUES ('01a2f884-4867-75cd-8598-4a6d4151c6f5','2999-06-02','01a2f884-5165-7019-83ad-94f49a2951ef','01a2f884-45ef-71af-9402-7fa6fb4ba58f','BK-00001','2999-06-01',1);
/*!40000 ALTER TABLE `booking_demands` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `cartons`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `cartons` (
  `orderId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `position` int NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `number` varchar(48) COLLATE utf8mb4_unicode_ci NOT NULL,
  `weightKg` decimal(18,4) NOT NULL,
  `labelPrinted` tinyint(1) NOT NULL,
  `lines` mediumtext COLLATE utf8mb4_unicode_ci NOT NULL,
  `trackingNo` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin DEFAULT NULL,
  PRIMARY KEY (`orderId`,`position`),
  UNIQUE KEY `id` (`id`),
  UNIQUE KEY `number` (`number`),
  KEY `cartons_tracking` (`trackingNo`),
  CONSTRAINT `cartons_ibfk_1` FOREIGN KEY (`orderId`) REFERENCES `sales_orders` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `cartons` WRITE;
/*!40000 ALTER TABLE `cartons` DISABLE KEYS */;
INSERT INTO `cartons` VALUES ('01a2f884-4a93-752b-b8ff-02cd9fd350c4',0,'520d1472-47d5-46ec-a8ff-f2c4b9151a4c','C-HESZQFKRR',2.5000,0,'[{\"itemId\":\"01a2f884-46ce-72cd-bff1-0cbb14f202e6\",\"lotOrSerial\":\"A-LOT\",\"qty\":1}]',NULL),('01a2f884-4f06-7039-9dd4-596b72f7335d',0,'a9fc2e0c-26c4-480f-abc8-3accdfe91e49','C-JNSJBSGME',2.5000,0,'[{\"itemId\":\"01a2f884-4867-75cd-8598-4a6d4151c6f5\",\"lotOrSerial\":\"A-SOLD\",\"qty\":1}]','1Z-004'),('01a2f884-5287-7234-a389-18633790548f',0,'74e91045-0439-40c5-8e11-0e8fe2ab1c20','C-2PBE0PRJJ',2.5000,0,'[{\"itemId\":\"01a2f884-5256-74c6-907f-ed39df131932\",\"lotOrSerial\":null,\"qty\":1}]','1Z-006');
/*!40000 ALTER TABLE `cartons` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `change_feed`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `change_feed` (
  `id` bigint NOT NULL AUTO_INCREMENT,
  `sequenceNumber` bigint DEFAULT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `recordCount` int NOT NULL,
  `changedIds` mediumtext COLLATE utf8mb4_unicode_ci NOT NULL,
  `events` mediumtext COLLATE utf8mb4_unicode_ci,
  `createdAt` datetime(3) NOT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `sequenceNumber` (`sequenceNumber`)
) ENGINE=InnoDB AUTO_INCREMENT=101 DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `change_feed` WRITE;
/*!40000 ALTER TABLE `change_feed` DISABLE KEYS */;
INSERT INTO `change_feed` VALUES (1,1,NULL,2,'{\"companies\":[\"01a2f884-45dd-750c-89e4-d20bf6159a95\"],\"warehouses\":[\"01a2f884-45ef-71af-9402-7fa6fb4ba58f\"],\"users\":[\"01a2f884-4606-711a-9d60-151d600de83b\"]}',NULL,'2027-01-09 03:35:47.975'),(2,2,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',4,'{\"bins\":[\"01a2f884-45f0-77d3-b519-96f1b5c5d274\",\"01a2f884-45f0-77d3-b519-9a95fcf0e9eb\",\"01a2f884-45f0-77d3-b519-9f24170b3d95\",\"01a2f884-45f0-77d3-b519-a0d5ea9fe71b\"]}',NULL,'2027-01-09 03:35:47.975'),(3,3,NULL,1,'{\"items\":[\"01a2f884-46ce-72cd-bff1-0cbb14f202e6\"],\"plannedItems\":[\"01a2f884-46ce-72cd-bff1-0cbb14f202e6\"]}',NULL,'2027-01-09 03:35:48.175'),(4,4,NULL,0,'{\"plannedItems\":[\"01a2f884-46ce-72cd-bff1-0cbb14f202e6\"]}',NULL,'2027-01-09 03:35:48.283'),(5,5,NULL,1,'{\"items\":[\"01a2f884-475c-731b-b0f7-ac8cbfd1844f\"],\"plannedItems\":[\"01a2f884-475c-731b-b0f7-ac8cbfd1844f\"]}',NULL,'2027-01-09 03:35:48.317'),(6,6,NULL,0,'{\"webhooks\":[\"01a2f884-477a-76c0-8728-b40302125163\"]}',NULL,'2027-01-09 03:35:48.347'),(7,7,NULL,1,'{\"items\":[\"01a2f884-46ce-72cd-bff1-0cbb14f202e6\"],\"plannedItems\":[\"01a2f884-46ce-72cd-bff1-0cbb14f202e6\"]}',NULL,'2027-01-09 03:35:48.426'),(8,8,NULL,1,'{\"items\":[\"01a2f884-4840-705b-9dfd-143a193bef25\"],\"plannedItems\":[\"01a2f884-4840-705b-9dfd-143a193bef25\"]}',NULL,'2027-01-09 03:35:48.547'),(9,9,NULL,1,'{\"items\":[\"01a2f884-4867-75cd-8598-4a6d4151c6f5\"],\"plannedItems\":[\"01a2f884-4867-75cd-8598-4a6d4151c6f5\"]}',NULL,'2027-01-09 03:35:48.588'),(10,10,NULL,0,'{\"bomRevisions\":[\"01a2f884-489a-755f-9b18-a8da49a4ada4\"]}','[{\"type\":\"bomRevisions.statusChanged\",\"data\":{\"id\":\"01a2f884-489a-755f-9b18-a8da49a4ada4\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-09 03:35:48.635'),(11,11,NULL,1,'{\"bomRevisions\":[\"01a2f884-489a-755f-9b18-a8da49a4ada4\"],\"items\":[\"01a2f884-475c-731b-b0f7-ac8cbfd1844f\"],\"plannedItems\":[\"01a2f884-475c-731b-b0f7-ac8cbfd1844f\"]}','[{\"type\":\"bomRevisions.statusChanged\",\"data\":{\"id\":\"01a2f884-489a-755f-9b18-a8da49a4ada4\",\"status\":\"released\",\"previousStatus\":\"draft\"}}]','2027-01-09 03:35:48.681'),(12,12,NULL,1,'{\"customers\":[\"01a2f884-48e2-726f-ad4a-7ee2af619feb\"]}',NULL,'2027-01-09 03:35:48.706'),(13,13,NULL,1,'{\"suppliers\":[\"01a2f884-48fa-74bc-97bd-78df50a38493\"]}',NULL,'2027-01-09 03:35:48.730'),(14,14,NULL,0,'{\"taxCodes\":[\"01a2f884-4925-74be-ac4a-4dda821a9697\"]}',NULL,'2027-01-09 03:35:48.774'),(15,15,NULL,0,'{\"priceLists\":[\"01a2f884-4947-7490-9969-c22781de656a\"]}',NULL,'2027-01-09 03:35:48.809'),(16,16,NULL,0,'{\"users\":[\"01a2f884-495f-7655-bb38-2a0f792dd645\"]}',NULL,'2027-01-09 03:35:48.834'),(17,17,NULL,0,'{\"users\":[\"01a2f884-496f-711c-9e4b-f1962d372b57\"]}',NULL,'2027-01-09 03:35:48.847'),(18,18,NULL,0,'{\"webhooks\":[\"01a2f884-477a-76c0-8728-b40302125163\"]}',NULL,'2027-01-09 03:35:48.861'),(19,19,NULL,0,'{\"users\":[\"01a2f884-49a3-76e4-8d35-9805b8dd790d\"]}',NULL,'2027-01-09 03:35:48.899'),(20,20,NULL,0,'{\"users\":[\"01a2f884-49b9-7218-b7de-48e7155ea772\"]}',NULL,'2027-01-09 03:35:48.921'),(21,21,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',1,'{\"bins\":[\"01a2f884-49cc-70d4-83f7-3b86bf3a1316\"]}',NULL,'2027-01-09 03:35:48.941'),(22,22,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',1,'{\"bins\":[\"01a2f884-49e3-72fb-afe5-d6cc7c7cc9f6\"]}',NULL,'2027-01-09 03:35:48.963'),(23,23,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',1,'{\"purchaseOrders\":[\"01a2f884-49fc-7646-abd9-70700df8211b\"],\"plannedItems\":[\"01a2f884-46ce-72cd-bff1-0cbb14f202e6\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f884-49fc-7646-abd9-70700df8211b\",\"number\":\"A-PO\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-09 03:35:48.988'),(24,24,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',1,'{\"purchaseOrders\":[\"01a2f884-49fc-7646-abd9-70700df8211b\"],\"plannedItems\":[\"01a2f884-46ce-72cd-bff1-0cbb14f202e6\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f884-49fc-7646-abd9-70700df8211b\",\"number\":\"A-PO\",\"status\":\"open\",\"previousStatus\":\"draft\"}}]','2027-01-09 03:35:49.010'),(25,25,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',3,'{\"purchaseOrders\":[\"01a2f884-49fc-7646-abd9-70700df8211b\"],\"plannedItems\":[\"01a2f884-46ce-72cd-bff1-0cbb14f202e6\"],\"balances\":[\"01a2f884-46ce-72cd-bff1-0cbb14f202e6|01a2f884-49cc-70d4-83f7-3b86bf3a1316|A-LOT\"],\"lots\":[\"01a2f884-46ce-72cd-bff1-0cbb14f202e6|A-LOT\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f884-49fc-7646-abd9-70700df8211b\",\"number\":\"A-PO\",\"status\":\"received\",\"previousStatus\":\"open\"}},{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f884-4a16-7704-a2a2-c602573bfaf7\",\"type\":\"receipt\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f884-49fc-7646-abd9-70700df8211b\"}}]','2027-01-09 03:35:49.067'),(26,26,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',1,'{\"stockExceptions\":[\"131c87fe-b37e-5488-9dc1-16aaac477819\"]}','[{\"type\":\"stockExceptions.statusChanged\",\"data\":{\"id\":\"131c87fe-b37e-5488-9dc1-16aaac477819\",\"status\":\"open\",\"previousStatus\":null}}]','2027-01-09 03:35:49.079'),(27,27,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',1,'{\"stockExceptions\":[\"0c92dcb0-7074-55df-8835-344c9c4dcd0b\"]}','[{\"type\":\"stockExceptions.statusChanged\",\"data\":{\"id\":\"0c92dcb0-7074-55df-8835-344c9c4dcd0b\",\"status\":\"open\",\"previousStatus\":null}}]','2027-01-09 03:35:49.108'),(28,28,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',1,'{\"stockExceptions\":[\"18dc05c9-0d15-5b48-aad9-c31d4fb11c45\"]}','[{\"type\":\"stockExceptions.statusChanged\",\"data\":{\"id\":\"18dc05c9-0d15-5b48-aad9-c31d4fb11c45\",\"status\":\"open\",\"previousStatus\":null}}]','2027-01-09 03:35:49.127'),(29,29,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',3,'{\"reservations\":[\"01a2f884-4a93-752b-b8ff-02cd9fd350c4|01a2f884-46ce-72cd-bff1-0cbb14f202e6\"],\"reservedItems\":[\"01a2f884-46ce-72cd-bff1-0cbb14f202e6\"],\"salesOrders\":[\"01a2f884-4a93-752b-b8ff-02cd9fd350c4\"],\"plannedItems\":[\"01a2f884-46ce-72cd-bff1-0cbb14f202e6\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f884-4a93-752b-b8ff-02cd9fd350c4\",\"number\":\"A-PACKED\",\"status\":\"open\",\"previousStatus\":null}}]','2027-01-09 03:35:49.153'),(30,30,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',5,'{\"reservations\":[\"01a2f884-4a93-752b-b8ff-02cd9fd350c4|01a2f884-46ce-72cd-bff1-0cbb14f202e6\"],\"reservedItems\":[\"01a2f884-46ce-72cd-bff1-0cbb14f202e6\"],\"salesOrders\":[\"01a2f884-4a93-752b-b8ff-02cd9fd350c4\"],\"plannedItems\":[\"01a2f884-46ce-72cd-bff1-0cbb14f202e6\"],\"balances\":[\"01a2f884-46ce-72cd-bff1-0cbb14f202e6|01a2f884-49cc-70d4-83f7-3b86bf3a1316|A-LOT\",\"01a2f884-46ce-72cd-bff1-0cbb14f202e6|01a2f884-45f0-77d3-b519-9a95fcf0e9eb|A-LOT\"],\"lots\":[\"01a2f884-46ce-72cd-bff1-0cbb14f202e6|A-LOT\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f884-4a93-752b-b8ff-02cd9fd350c4\",\"number\":\"A-PACKED\",\"status\":\"packing\",\"previousStatus\":\"open\"}},{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f884-4ab5-77b4-99b7-05fa952b5354\",\"type\":\"pick\",\"refType\":\"salesOrder\",\"refId\":\"01a2f884-4a93-752b-b8ff-02cd9fd350c4\"}}]','2027-01-09 03:35:49.205'),(31,31,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',1,'{\"salesOrders\":[\"01a2f884-4a93-752b-b8ff-02cd9fd350c4\"],\"plannedItems\":[\"01a2f884-46ce-72cd-bff1-0cbb14f202e6\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f884-4a93-752b-b8ff-02cd9fd350c4\",\"number\":\"A-PACKED\",\"status\":\"packed\",\"previousStatus\":\"packing\"}},{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f884-4ad7-743e-a493-d5086631e74a\",\"type\":\"pack\",\"refType\":\"salesOrder\",\"refId\":\"01a2f884-4a93-752b-b8ff-02cd9fd350c4\"}}]','2027-01-09 03:35:49.219'),(32,32,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',3,'{\"reservations\":[\"01a2f884-4aec-7298-96e5-a1dbdcdd30fc|01a2f884-46ce-72cd-bff1-0cbb14f202e6\"],\"reservedItems\":[\"01a2f884-46ce-72cd-bff1-0cbb14f202e6\"],\"salesOrders\":[\"01a2f884-4aec-7298-96e5-a1dbdcdd30fc\"],\"plannedItems\":[\"01a2f884-46ce-72cd-bff1-0cbb14f202e6\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f884-4aec-7298-96e5-a1dbdcdd30fc\",\"number\":\"A-SO\",\"status\":\"open\",\"previousStatus\":null}}]','2027-01-09 03:35:49.232'),(33,33,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',1,'{\"salesOrders\":[\"01a2f884-4b00-774f-8c26-5d68439edc14\"],\"plannedItems\":[\"01a2f884-4840-705b-9dfd-143a193bef25\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f884-4b00-774f-8c26-5d68439edc14\",\"number\":\"A-DONE\",\"status\":\"open\",\"previousStatus\":null}}]','2027-01-09 03:35:49.249'),(34,34,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',1,'{\"salesOrders\":[\"01a2f884-4b00-774f-8c26-5d68439edc14\"],\"plannedItems\":[\"01a2f884-4840-705b-9dfd-143a193bef25\"],\"invoices\":[\"01a2f884-4b2a-7535-8486-f6ac5db6832b\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f884-4b00-774f-8c26-5d68439edc14\",\"number\":\"A-DONE\",\"status\":\"shipped\",\"previousStatus\":\"open\"}}]','2027-01-09 03:35:49.290'),(35,35,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',1,'{\"workOrders\":[\"01a2f884-4b67-738e-bef3-4bc041a06d11\"],\"plannedItems\":[\"01a2f884-475c-731b-b0f7-ac8cbfd1844f\"]}','[{\"type\":\"workOrders.statusChanged\",\"data\":{\"id\":\"01a2f884-4b67-738e-bef3-4bc041a06d11\",\"number\":\"A-WO\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-09 03:35:49.351'),(36,36,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',3,'{\"reservations\":[\"01a2f884-4b67-738e-bef3-4bc041a06d11|01a2f884-46ce-72cd-bff1-0cbb14f202e6\"],\"reservedItems\":[\"01a2f884-46ce-72cd-bff1-0cbb14f202e6\"],\"workOrders\":[\"01a2f884-4b67-738e-bef3-4bc041a06d11\"],\"plannedItems\":[\"01a2f884-475c-731b-b0f7-ac8cbfd1844f\"]}','[{\"type\":\"workOrders.statusChanged\",\"data\":{\"id\":\"01a2f884-4b67-738e-bef3-4bc041a06d11\",\"number\":\"A-WO\",\"status\":\"released\",\"previousStatus\":\"draft\"}}]','2027-01-09 03:35:49.389'),(37,37,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',4,'{\"reservations\":[\"01a2f884-4b67-738e-bef3-4bc041a06d11|01a2f884-46ce-72cd-bff1-0cbb14f202e6\"],\"reservedItems\":[\"01a2f884-46ce-72cd-bff1-0cbb14f202e6\"],\"workOrders\":[\"01a2f884-4b67-738e-bef3-4bc041a06d11\"],\"plannedItems\":[\"01a2f884-475c-731b-b0f7-ac8cbfd1844f\"],\"balances\":[\"01a2f884-46ce-72cd-bff1-0cbb14f202e6|01a2f884-49cc-70d4-83f7-3b86bf3a1316|A-LOT\"],\"lots\":[\"01a2f884-46ce-72cd-bff1-0cbb14f202e6|A-LOT\"]}','[{\"type\":\"workOrders.statusChanged\",\"data\":{\"id\":\"01a2f884-4b67-738e-bef3-4bc041a06d11\",\"number\":\"A-WO\",\"status\":\"in_progress\",\"previousStatus\":\"released\"}},{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f884-4b91-77e6-96f6-6514fc1d057e\",\"type\":\"issue\",\"refType\":\"workOrder\",\"refId\":\"01a2f884-4b67-738e-bef3-4bc041a06d11\"}}]','2027-01-09 03:35:49.416'),(38,38,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',1,'{\"pickBatches\":[\"01a2f884-4e0f-775e-904f-20c60f28d234\"]}','[{\"type\":\"pickBatches.statusChanged\",\"data\":{\"id\":\"01a2f884-4e0f-775e-904f-20c60f28d234\",\"number\":\"B-00001\",\"status\":\"ready\",\"previousStatus\":null}}]','2027-01-09 03:35:50.031'),(39,39,NULL,0,'{\"opportunities\":[\"01a2f884-4e1f-7096-ac81-05a5588a6948\"]}',NULL,'2027-01-09 03:35:50.047'),(40,40,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',0,'{\"quotes\":[\"01a2f884-4e37-7185-9f58-c13d3bd74127\"]}','[{\"type\":\"quotes.statusChanged\",\"data\":{\"id\":\"01a2f884-4e37-7185-9f58-c13d3bd74127\",\"number\":\"Q-00001\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-09 03:35:50.074'),(41,41,NULL,1,'{\"warehouses\":[\"01a2f884-4e49-713b-b3bb-7cdf40b01c55\"]}',NULL,'2027-01-09 03:35:50.092'),(42,42,'01a2f884-4e49-713b-b3bb-7cdf40b01c55',4,'{\"bins\":[\"01a2f884-4e4a-7638-ac2a-3fb16951f720\",\"01a2f884-4e4a-7638-ac2a-41c5b44b8922\",\"01a2f884-4e4a-7638-ac2a-47b8ed35aad0\",\"01a2f884-4e4a-7638-ac2a-4a22cc823c7f\"]}',NULL,'2027-01-09 03:35:50.092'),(43,43,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',2,'{\"reservations\":[\"01a2f884-4e69-7515-b55e-d5853714cdd8|01a2f884-46ce-72cd-bff1-0cbb14f202e6\"],\"reservedItems\":[\"01a2f884-46ce-72cd-bff1-0cbb14f202e6\"],\"transferOrders\":[\"01a2f884-4e69-7515-b55e-d5853714cdd8\"],\"plannedItems\":[\"01a2f884-46ce-72cd-bff1-0cbb14f202e6\"]}','[{\"type\":\"transferOrders.statusChanged\",\"data\":{\"id\":\"01a2f884-4e69-7515-b55e-d5853714cdd8\",\"number\":\"A-TO\",\"status\":\"open\",\"previousStatus\":null}}]','2027-01-09 03:35:50.137'),(44,44,'01a2f884-4e49-713b-b3bb-7cdf40b01c55',1,'{\"transferOrders\":[\"01a2f884-4e69-7515-b55e-d5853714cdd8\"]}',NULL,'2027-01-09 03:35:50.137'),(45,45,'01a2f884-4e49-713b-b3bb-7cdf40b01c55',2,'{\"reservations\":[\"01a2f884-4e9f-72a6-ba35-8b26499b1f60|01a2f884-46ce-72cd-bff1-0cbb14f202e6\"],\"reservedItems\":[\"01a2f884-46ce-72cd-bff1-0cbb14f202e6\"],\"transferOrders\":[\"01a2f884-4e9f-72a6-ba35-8b26499b1f60\"],\"plannedItems\":[\"01a2f884-46ce-72cd-bff1-0cbb14f202e6\"]}','[{\"type\":\"transferOrders.statusChanged\",\"data\":{\"id\":\"01a2f884-4e9f-72a6-ba35-8b26499b1f60\",\"number\":\"A-INBOUND\",\"status\":\"open\",\"previousStatus\":null}}]','2027-01-09 03:35:50.199'),(46,46,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',1,'{\"transferOrders\":[\"01a2f884-4e9f-72a6-ba35-8b26499b1f60\"]}',NULL,'2027-01-09 03:35:50.199'),(47,47,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',2,'{\"balances\":[\"01a2f884-4867-75cd-8598-4a6d4151c6f5|01a2f884-49cc-70d4-83f7-3b86bf3a1316|A-SOLD\"],\"lots\":[\"01a2f884-4867-75cd-8598-4a6d4151c6f5|A-SOLD\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f884-4ebe-768c-82d2-aecaa50588c4\",\"type\":\"adjust\",\"refType\":null,\"refId\":null}}]','2027-01-09 03:35:50.250'),(48,48,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',3,'{\"reservations\":[\"01a2f884-4f06-7039-9dd4-596b72f7335d|01a2f884-4867-75cd-8598-4a6d4151c6f5\"],\"reservedItems\":[\"01a2f884-4867-75cd-8598-4a6d4151c6f5\"],\"salesOrders\":[\"01a2f884-4f06-7039-9dd4-596b72f7335d\"],\"plannedItems\":[\"01a2f884-4867-75cd-8598-4a6d4151c6f5\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f884-4f06-7039-9dd4-596b72f7335d\",\"number\":\"A-CLAIMED\",\"status\":\"open\",\"previousStatus\":null}}]','2027-01-09 03:35:50.287'),(49,49,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',5,'{\"reservations\":[\"01a2f884-4f06-7039-9dd4-596b72f7335d|01a2f884-4867-75cd-8598-4a6d4151c6f5\"],\"reservedItems\":[\"01a2f884-4867-75cd-8598-4a6d4151c6f5\"],\"salesOrders\":[\"01a2f884-4f06-7039-9dd4-596b72f7335d\"],\"plannedItems\":[\"01a2f884-4867-75cd-8598-4a6d4151c6f5\"],\"balances\":[\"01a2f884-4867-75cd-8598-4a6d4151c6f5|01a2f884-49cc-70d4-83f7-3b86bf3a1316|A-SOLD\",\"01a2f884-4867-75cd-8598-4a6d4151c6f5|01a2f884-45f0-77d3-b519-9a95fcf0e9eb|A-SOLD\"],\"lots\":[\"01a2f884-4867-75cd-8598-4a6d4151c6f5|A-SOLD\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f884-4f06-7039-9dd4-596b72f7335d\",\"number\":\"A-CLAIMED\",\"status\":\"packing\",\"previousStatus\":\"open\"}},{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f884-4f25-7550-9bfa-2f9fee4b9d85\",\"type\":\"pick\",\"refType\":\"salesOrder\",\"refId\":\"01a2f884-4f06-7039-9dd4-596b72f7335d\"}}]','2027-01-09 03:35:50.377'),(50,50,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',1,'{\"salesOrders\":[\"01a2f884-4f06-7039-9dd4-596b72f7335d\"],\"plannedItems\":[\"01a2f884-4867-75cd-8598-4a6d4151c6f5\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f884-4f06-7039-9dd4-596b72f7335d\",\"number\":\"A-CLAIMED\",\"status\":\"packed\",\"previousStatus\":\"packing\"}},{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f884-4f71-7543-b39d-fe4d4c7a62b7\",\"type\":\"pack\",\"refType\":\"salesOrder\",\"refId\":\"01a2f884-4f06-7039-9dd4-596b72f7335d\"}}]','2027-01-09 03:35:50.425'),(51,51,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',3,'{\"invoices\":[\"01a2f884-4fe1-7082-9b15-049b5946727d\"],\"salesOrders\":[\"01a2f884-4f06-7039-9dd4-596b72f7335d\"],\"plannedItems\":[\"01a2f884-4867-75cd-8598-4a6d4151c6f5\"],\"balances\":[\"01a2f884-4867-75cd-8598-4a6d4151c6f5|01a2f884-45f0-77d3-b519-9a95fcf0e9eb|A-SOLD\"],\"lots\":[\"01a2f884-4867-75cd-8598-4a6d4151c6f5|A-SOLD\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f884-4f06-7039-9dd4-596b72f7335d\",\"number\":\"A-CLAIMED\",\"status\":\"shipped\",\"previousStatus\":\"packed\"}},{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f884-4f9e-7527-b05f-80067bcffc6a\",\"type\":\"shipment\",\"refType\":\"salesOrder\",\"refId\":\"01a2f884-4f06-7039-9dd4-596b72f7335d\"}}]','2027-01-09 03:35:50.518'),(52,52,NULL,1,'{\"companies\":[\"01a2f884-45dd-750c-89e4-d20bf6159a95\"]}',NULL,'2027-01-09 03:35:50.518'),(53,53,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',1,'{\"warrantyClaims\":[\"01a2f884-5031-77ca-a77f-0a64d8eefdf8\"]}','[{\"type\":\"warrantyClaims.statusChanged\",\"data\":{\"id\":\"01a2f884-5031-77ca-a77f-0a64d8eefdf8\",\"number\":\"WC-00001\",\"status\":\"open\",\"previousStatus\":null}}]','2027-01-09 03:35:50.596'),(54,54,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',1,'{\"pickFaces\":[\"01a2f884-506b-7657-a463-da11968d2a77\"]}',NULL,'2027-01-09 03:35:50.635'),(55,55,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',2,'{\"balances\":[\"01a2f884-4867-75cd-8598-4a6d4151c6f5|01a2f884-49cc-70d4-83f7-3b86bf3a1316|A-UNIT\"],\"lots\":[\"01a2f884-4867-75cd-8598-4a6d4151c6f5|A-UNIT\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f884-5071-73b0-94fe-cd667e44afc9\",\"type\":\"adjust\",\"refType\":null,\"refId\":null}}]','2027-01-09 03:35:50.686'),(56,56,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',2,'{\"balances\":[\"01a2f884-475c-731b-b0f7-ac8cbfd1844f|01a2f884-49cc-70d4-83f7-3b86bf3a1316@A-PALLET|A-LOT\"],\"lots\":[\"01a2f884-475c-731b-b0f7-ac8cbfd1844f|A-LOT\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f884-50a7-7151-9e44-c1fcbf261c4a\",\"type\":\"adjust\",\"refType\":null,\"refId\":null}}]','2027-01-09 03:35:50.736'),(57,57,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',1,'{\"fleetItems\":[\"01a2f884-4867-75cd-8598-4a6d4151c6f5\"],\"rentalUnits\":[\"01a2f884-5102-7218-82a4-9baf58e6e050\"],\"plannedItems\":[\"01a2f884-4867-75cd-8598-4a6d4151c6f5\"]}',NULL,'2027-01-09 03:35:50.794'),(58,58,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',4,'{\"rentalCheckouts\":[\"01a2f884-5115-71f1-a338-3b43d394a727\"],\"fleetItems\":[\"01a2f884-4867-75cd-8598-4a6d4151c6f5\"],\"rentalUnits\":[\"01a2f884-5102-7218-82a4-9baf58e6e050\"],\"plannedItems\":[\"01a2f884-4867-75cd-8598-4a6d4151c6f5\"],\"balances\":[\"01a2f884-4867-75cd-8598-4a6d4151c6f5|01a2f884-49cc-70d4-83f7-3b86bf3a1316|A-UNIT\",\"01a2f884-4867-75cd-8598-4a6d4151c6f5|01a2f884-45f0-77d3-b519-a0d5ea9fe71b|A-UNIT\"],\"lots\":[\"01a2f884-4867-75cd-8598-4a6d4151c6f5|A-UNIT\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f884-5115-71f1-a338-3b43d394a727\",\"type\":\"rentalOut\",\"refType\":null,\"refId\":null}}]','2027-01-09 03:35:50.836'),(59,59,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',1,'{\"fleetItems\":[\"01a2f884-4867-75cd-8598-4a6d4151c6f5\"],\"rentalBookings\":[\"01a2f884-5165-7019-83ad-94f49a2951ef\"]}','[{\"type\":\"rentalBookings.statusChanged\",\"data\":{\"id\":\"01a2f884-5165-7019-83ad-94f49a2951ef\",\"number\":\"BK-00001\",\"status\":\"booked\",\"previousStatus\":null}}]','2027-01-09 03:35:50.886'),(60,60,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',1,'{\"subscriptions\":[\"01a2f884-51b5-7302-b5de-8dd363528727\"]}','[{\"type\":\"subscriptions.statusChanged\",\"data\":{\"id\":\"01a2f884-51b5-7302-b5de-8dd363528727\",\"number\":\"SUB-00001\",\"status\":\"active\",\"previousStatus\":null}}]','2027-01-09 03:35:50.965'),(61,61,NULL,0,'{\"accountingExports\":[\"01a2f884-51cd-777b-9ba1-9c4c3dd29536\"]}',NULL,'2027-01-09 03:35:51.018'),(62,62,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',1,'{\"countProgrammes\":[\"01a2f884-5202-7743-9377-65891b3f44ea\"]}','[{\"type\":\"countProgrammes.statusChanged\",\"data\":{\"id\":\"01a2f884-5202-7743-9377-65891b3f44ea\",\"status\":\"open\",\"previousStatus\":null}}]','2027-01-09 03:35:51.048'),(63,63,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',0,'{\"deviceEnrolments\":[\"01a2f884-521b-71d9-b64e-534089b85dc2\"]}',NULL,'2027-01-09 03:35:51.070'),(64,64,NULL,1,'{\"lots\":[\"01a2f884-46ce-72cd-bff1-0cbb14f202e6|A-LOT\"]}',NULL,'2027-01-09 03:35:51.115'),(65,65,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',2,'{\"reservations\":[\"01a2f884-4b67-738e-bef3-4bc041a06d11|01a2f884-46ce-72cd-bff1-0cbb14f202e6\",\"01a2f884-4aec-7298-96e5-a1dbdcdd30fc|01a2f884-46ce-72cd-bff1-0cbb14f202e6\"],\"reservedItems\":[\"01a2f884-46ce-72cd-bff1-0cbb14f202e6\"]}',NULL,'2027-01-09 03:35:51.115'),(66,66,NULL,1,'{\"items\":[\"01a2f884-5256-74c6-907f-ed39df131932\"],\"plannedItems\":[\"01a2f884-5256-74c6-907f-ed39df131932\"]}',NULL,'2027-01-09 03:35:51.127'),(67,67,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',1,'{\"balances\":[\"01a2f884-5256-74c6-907f-ed39df131932|01a2f884-49cc-70d4-83f7-3b86bf3a1316|\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f884-5269-72ed-8c63-725acdc4184c\",\"type\":\"adjust\",\"refType\":null,\"refId\":null}}]','2027-01-09 03:35:51.162'),(68,68,NULL,1,'{\"customers\":[\"01a2f884-527f-705f-84cc-907e9fb06eb5\"]}',NULL,'2027-01-09 03:35:51.167'),(69,69,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',3,'{\"reservations\":[\"01a2f884-5287-7234-a389-18633790548f|01a2f884-5256-74c6-907f-ed39df131932\"],\"reservedItems\":[\"01a2f884-5256-74c6-907f-ed39df131932\"],\"salesOrders\":[\"01a2f884-5287-7234-a389-18633790548f\"],\"plannedItems\":[\"01a2f884-5256-74c6-907f-ed39df131932\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f884-5287-7234-a389-18633790548f\",\"number\":\"SO-00001\",\"status\":\"open\",\"previousStatus\":null}}]','2027-01-09 03:35:51.180'),(70,70,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',4,'{\"reservations\":[\"01a2f884-5287-7234-a389-18633790548f|01a2f884-5256-74c6-907f-ed39df131932\"],\"reservedItems\":[\"01a2f884-5256-74c6-907f-ed39df131932\"],\"salesOrders\":[\"01a2f884-5287-7234-a389-18633790548f\"],\"plannedItems\":[\"01a2f884-5256-74c6-907f-ed39df131932\"],\"balances\":[\"01a2f884-5256-74c6-907f-ed39df131932|01a2f884-49cc-70d4-83f7-3b86bf3a1316|\",\"01a2f884-5256-74c6-907f-ed39df131932|01a2f884-45f0-77d3-b519-9a95fcf0e9eb|\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f884-5287-7234-a389-18633790548f\",\"number\":\"SO-00001\",\"status\":\"packing\",\"previousStatus\":\"open\"}},{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f884-5294-7535-bfc4-42c99aea6a07\",\"type\":\"pick\",\"refType\":\"salesOrder\",\"refId\":\"01a2f884-5287-7234-a389-18633790548f\"}}]','2027-01-09 03:35:51.230'),(71,71,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',1,'{\"salesOrders\":[\"01a2f884-5287-7234-a389-18633790548f\"],\"plannedItems\":[\"01a2f884-5256-74c6-907f-ed39df131932\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f884-5287-7234-a389-18633790548f\",\"number\":\"SO-00001\",\"status\":\"packed\",\"previousStatus\":\"packing\"}},{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f884-52c1-75b3-8389-b6dd9a04ffaa\",\"type\":\"pack\",\"refType\":\"salesOrder\",\"refId\":\"01a2f884-5287-7234-a389-18633790548f\"}}]','2027-01-09 03:35:51.242'),(72,72,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',5,'{\"invoices\":[\"01a2f884-5300-7189-9c03-d154ac86b273\"],\"reservations\":[\"01a2f884-5287-7234-a389-18633790548f|01a2f884-5256-74c6-907f-ed39df131932\",\"997eea81-89e1-50b8-9475-adbd2dabe798|01a2f884-5256-74c6-907f-ed39df131932\"],\"reservedItems\":[\"01a2f884-5256-74c6-907f-ed39df131932\"],\"salesOrders\":[\"01a2f884-5287-7234-a389-18633790548f\",\"997eea81-89e1-50b8-9475-adbd2dabe798\"],\"plannedItems\":[\"01a2f884-5256-74c6-907f-ed39df131932\"],\"balances\":[\"01a2f884-5256-74c6-907f-ed39df131932|01a2f884-45f0-77d3-b519-9a95fcf0e9eb|\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f884-5287-7234-a389-18633790548f\",\"number\":\"SO-00001\",\"status\":\"shipped\",\"previousStatus\":\"packed\"}},{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"997eea81-89e1-50b8-9475-adbd2dabe798\",\"number\":\"SO-00001-B1\",\"status\":\"open\",\"previousStatus\":null}},{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f884-52cc-7656-98b7-580667657616\",\"type\":\"shipment\",\"refType\":\"salesOrder\",\"refId\":\"01a2f884-5287-7234-a389-18633790548f\"}}]','2027-01-09 03:35:51.318'),(73,73,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',2,'{\"invoices\":[\"01a2f884-5346-726f-9de2-3b7b03adcf2b\"],\"salesOrders\":[\"01a2f884-5287-7234-a389-18633790548f\"],\"balances\":[\"01a2f884-5256-74c6-907f-ed39df131932|01a2f884-45f0-77d3-b519-9f24170b3d95|\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f884-5327-737a-85dd-3d13b353365c\",\"type\":\"return\",\"refType\":\"salesOrder\",\"refId\":\"01a2f884-5287-7234-a389-18633790548f\"}}]','2027-01-09 03:35:51.369'),(74,74,NULL,1,'{\"items\":[\"01a2f884-5377-7065-9571-ea8c49fbf8ce\"],\"plannedItems\":[\"01a2f884-5377-7065-9571-ea8c49fbf8ce\"]}',NULL,'2027-01-09 03:35:51.415'),(75,75,NULL,1,'{\"suppliers\":[\"01a2f884-5388-7268-ac3b-8a5a1b4bcd5a\"]}',NULL,'2027-01-09 03:35:51.432'),(76,76,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',1,'{\"purchaseOrders\":[\"01a2f884-5397-7581-851c-f431499a0c2a\"],\"plannedItems\":[\"01a2f884-5377-7065-9571-ea8c49fbf8ce\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f884-5397-7581-851c-f431499a0c2a\",\"number\":\"PO-00001\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-09 03:35:51.448'),(77,77,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',1,'{\"purchaseOrders\":[\"01a2f884-5397-7581-851c-f431499a0c2a\"],\"plannedItems\":[\"01a2f884-5377-7065-9571-ea8c49fbf8ce\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f884-5397-7581-851c-f431499a0c2a\",\"number\":\"PO-00001\",\"status\":\"open\",\"previousStatus\":\"draft\"}}]','2027-01-09 03:35:51.465'),(78,78,NULL,1,'{\"items\":[\"01a2f884-53b2-76a7-accf-e4844fb4ece1\"],\"plannedItems\":[\"01a2f884-53b2-76a7-accf-e4844fb4ece1\"]}',NULL,'2027-01-09 03:35:51.475'),(79,79,NULL,1,'{\"suppliers\":[\"01a2f884-53ba-724d-a587-c3d6a1fd45bf\"]}',NULL,'2027-01-09 03:35:51.483'),(80,80,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',1,'{\"purchaseOrders\":[\"01a2f884-53cc-75f9-8c83-5ac1a1914663\"],\"plannedItems\":[\"01a2f884-53b2-76a7-accf-e4844fb4ece1\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f884-53cc-75f9-8c83-5ac1a1914663\",\"number\":\"PO-00002\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-09 03:35:51.500'),(81,81,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',1,'{\"purchaseOrders\":[\"01a2f884-53cc-75f9-8c83-5ac1a1914663\"],\"plannedItems\":[\"01a2f884-53b2-76a7-accf-e4844fb4ece1\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f884-53cc-75f9-8c83-5ac1a1914663\",\"number\":\"PO-00002\",\"status\":\"open\",\"previousStatus\":\"draft\"}}]','2027-01-09 03:35:51.513'),(82,82,NULL,1,'{\"items\":[\"01a2f884-53f0-71ef-b142-4dddf9560e01\"],\"plannedItems\":[\"01a2f884-53f0-71ef-b142-4dddf9560e01\"]}',NULL,'2027-01-09 03:35:51.536'),(83,83,NULL,1,'{\"suppliers\":[\"01a2f884-540f-72bc-b5bb-b4b106a7a9bb\"]}',NULL,'2027-01-09 03:35:51.567'),(84,84,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',1,'{\"purchaseOrders\":[\"01a2f884-541f-76b1-ad44-2dc1c80ae123\"],\"plannedItems\":[\"01a2f884-53f0-71ef-b142-4dddf9560e01\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f884-541f-76b1-ad44-2dc1c80ae123\",\"number\":\"PO-00003\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-09 03:35:51.583'),(85,85,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',1,'{\"purchaseOrders\":[\"01a2f884-541f-76b1-ad44-2dc1c80ae123\"],\"plannedItems\":[\"01a2f884-53f0-71ef-b142-4dddf9560e01\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f884-541f-76b1-ad44-2dc1c80ae123\",\"number\":\"PO-00003\",\"status\":\"open\",\"previousStatus\":\"draft\"}}]','2027-01-09 03:35:51.593'),(86,86,NULL,1,'{\"items\":[\"01a2f884-5434-76c3-ae58-c021ee156902\"],\"plannedItems\":[\"01a2f884-5434-76c3-ae58-c021ee156902\"]}',NULL,'2027-01-09 03:35:51.604'),(87,87,NULL,1,'{\"suppliers\":[\"01a2f884-5441-75a3-8e15-f4152272b87c\"]}',NULL,'2027-01-09 03:35:51.618'),(88,88,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',1,'{\"purchaseOrders\":[\"01a2f884-5454-707a-b239-b734290e372c\"],\"plannedItems\":[\"01a2f884-5434-76c3-ae58-c021ee156902\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f884-5454-707a-b239-b734290e372c\",\"number\":\"PO-00004\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-09 03:35:51.637'),(89,89,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',1,'{\"purchaseOrders\":[\"01a2f884-5454-707a-b239-b734290e372c\"],\"plannedItems\":[\"01a2f884-5434-76c3-ae58-c021ee156902\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f884-5454-707a-b239-b734290e372c\",\"number\":\"PO-00004\",\"status\":\"open\",\"previousStatus\":\"draft\"}}]','2027-01-09 03:35:51.647'),(90,90,NULL,1,'{\"items\":[\"01a2f884-5469-724f-99c5-4e7bcf857873\"],\"plannedItems\":[\"01a2f884-5469-724f-99c5-4e7bcf857873\"]}',NULL,'2027-01-09 03:35:51.658'),(91,91,NULL,1,'{\"suppliers\":[\"01a2f884-5474-73cc-b9ad-2978e42347e4\"]}',NULL,'2027-01-09 03:35:51.668'),(92,92,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',1,'{\"purchaseOrders\":[\"01a2f884-5482-7400-b6ea-11c4427dcf58\"],\"plannedItems\":[\"01a2f884-5469-724f-99c5-4e7bcf857873\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f884-5482-7400-b6ea-11c4427dcf58\",\"number\":\"PO-00005\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-09 03:35:51.682'),(93,93,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',1,'{\"purchaseOrders\":[\"01a2f884-5482-7400-b6ea-11c4427dcf58\"],\"plannedItems\":[\"01a2f884-5469-724f-99c5-4e7bcf857873\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f884-5482-7400-b6ea-11c4427dcf58\",\"number\":\"PO-00005\",\"status\":\"open\",\"previousStatus\":\"draft\"}}]','2027-01-09 03:35:51.698'),(94,94,NULL,1,'{\"items\":[\"01a2f884-54a0-74e1-9314-1dbd463a2237\"],\"plannedItems\":[\"01a2f884-54a0-74e1-9314-1dbd463a2237\"]}',NULL,'2027-01-09 03:35:51.713'),(95,95,NULL,1,'{\"suppliers\":[\"01a2f884-54ad-727d-aa69-56bf1b53d497\"]}',NULL,'2027-01-09 03:35:51.725'),(96,96,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',1,'{\"purchaseOrders\":[\"01a2f884-54b8-71e1-9c54-2d85200c7834\"],\"plannedItems\":[\"01a2f884-54a0-74e1-9314-1dbd463a2237\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f884-54b8-71e1-9c54-2d85200c7834\",\"number\":\"PO-00006\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-09 03:35:51.736'),(97,97,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',1,'{\"purchaseOrders\":[\"01a2f884-54b8-71e1-9c54-2d85200c7834\"],\"plannedItems\":[\"01a2f884-54a0-74e1-9314-1dbd463a2237\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f884-54b8-71e1-9c54-2d85200c7834\",\"number\":\"PO-00006\",\"status\":\"open\",\"previousStatus\":\"draft\"}}]','2027-01-09 03:35:51.746'),(98,NULL,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',2,'{\"purchaseOrders\":[\"01a2f884-5482-7400-b6ea-11c4427dcf58\"],\"plannedItems\":[\"01a2f884-5469-724f-99c5-4e7bcf857873\"],\"balances\":[\"01a2f884-5469-724f-99c5-4e7bcf857873|01a2f884-45f0-77d3-b519-96f1b5c5d274|\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f884-5482-7400-b6ea-11c4427dcf58\",\"number\":\"PO-00005\",\"status\":\"partial\",\"previousStatus\":\"open\"}},{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f884-55f7-7581-85b6-8e306036ca9c\",\"type\":\"receipt\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f884-5482-7400-b6ea-11c4427dcf58\"}}]','2027-01-09 03:35:52.095'),(99,NULL,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',2,'{\"purchaseOrders\":[\"01a2f884-5454-707a-b239-b734290e372c\"],\"plannedItems\":[\"01a2f884-5434-76c3-ae58-c021ee156902\"],\"balances\":[\"01a2f884-5434-76c3-ae58-c021ee156902|01a2f884-45f0-77d3-b519-96f1b5c5d274|\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f884-5454-707a-b239-b734290e372c\",\"number\":\"PO-00004\",\"status\":\"partial\",\"previousStatus\":\"open\"}},{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f884-5625-74a9-9900-d6af05c23e3c\",\"type\":\"receipt\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f884-5454-707a-b239-b734290e372c\"}}]','2027-01-09 03:35:52.133'),(100,NULL,'01a2f884-45ef-71af-9402-7fa6fb4ba58f',3,'{\"stockExceptions\":[\"fabdbe80-12f9-5ecb-b2c3-5a353c46cd81\"],\"purchaseOrders\":[\"01a2f884-53cc-75f9-8c83-5ac1a1914663\"],\"plannedItems\":[\"01a2f884-53b2-76a7-accf-e4844fb4ece1\"],\"balances\":[\"01a2f884-53b2-76a7-accf-e4844fb4ece1|01a2f884-45f0-77d3-b519-96f1b5c5d274|\"]}','[{\"type\":\"stockExceptions.statusChanged\",\"data\":{\"id\":\"fabdbe80-12f9-5ecb-b2c3-5a353c46cd81\",\"status\":\"open\",\"previousStatus\":null}},{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f884-53cc-75f9-8c83-5ac1a1914663\",\"number\":\"PO-00002\",\"status\":\"received\",\"previousStatus\":\"open\"}},{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f884-566a-700f-bd14-b00240ed3ca4\",\"type\":\"receipt\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f884-53cc-75f9-8c83-5ac1a1914663\"}}]','2027-01-09 03:35:52.230');
/*!40000 ALTER TABLE `change_feed` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `closed_periods`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `closed_periods` (
  `through` date NOT NULL,
  `closingValue` decimal(24,4) NOT NULL DEFAULT '0.0000',
  `closedAt` datetime(3) NOT NULL,
  `closedById` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  PRIMARY KEY (`through`),
  KEY `closedById` (`closedById`),
  CONSTRAINT `closed_periods_ibfk_1` FOREIGN KEY (`closedById`) REFERENCES `users` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `closed_periods` WRITE;
/*!40000 ALTER TABLE `closed_periods` DISABLE KEYS */;
/*!40000 ALTER TABLE `closed_periods` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `companies`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `companies` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `name` varchar(255) COLLATE utf8mb4_unicode_ci NOT NULL,
  `currency` char(3) COLLATE utf8mb4_unicode_ci NOT NULL,
  `email` varchar(254) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `phone` varchar(40) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `address` mediumtext COLLATE utf8mb4_unicode_ci,
  `emailsShipments` tinyint(1) NOT NULL DEFAULT '0',
  `stockAdditionReasons` mediumtext COLLATE utf8mb4_unicode_ci,
  `stockRemovalReasons` mediumtext COLLATE utf8mb4_unicode_ci,
  `hasInvoiceSeries` tinyint(1) NOT NULL DEFAULT '0',
  `taxNumber` varchar(255) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `hasSoldSerials` tinyint(1) NOT NULL DEFAULT '0',
  PRIMARY KEY (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `companies` WRITE;
/*!40000 ALTER TABLE `companies` DISABLE KEYS */;
INSERT INTO `companies` VALUES ('01a2f884-45dd-750c-89e4-d20bf6159a95',1,'2027-01-09 03:35:47.932','2027-01-09 03:35:47.932','North warehouse','USD',NULL,NULL,NULL,0,NULL,NULL,0,NULL,1);
/*!40000 ALTER TABLE `companies` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `company_logos`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `company_logos` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `mediaType` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `content` mediumblob NOT NULL,
  `thumbnail` mediumblob NOT NULL,
  PRIMARY KEY (`id`),
  CONSTRAINT `company_logos_ibfk_1` FOREIGN KEY (`id`) REFERENCES `companies` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `company_logos` WRITE;
/*!40000 ALTER TABLE `company_logos` DISABLE KEYS */;
INSERT INTO `company_logos` VALUES ('01a2f884-45dd-750c-89e4-d20bf6159a95','image/png',_binary '�PNG\r\n\Z\n\0\0\0\rIHDR\0\0\0\0\0\0\0\0\0\���\0\0\0	pHYs\0\0\�\0\0\��{Rk\0\0\0IDAT�c�n�ր3�\0o\���X\�b�\0\0\0\0IEND�B`�',_binary '�PNG\r\n\Z\n\0\0\0\rIHDR\0\0\0\0\0\0\0\0\0\���\0\0\0	pHYs\0\0\�\0\0\��{Rk\0\0\0IDAT�c�n�ր3�\0o\���X\�b�\0\0\0\0IEND�B`�');
/*!40000 ALTER TABLE `company_logos` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `count_classifications`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `count_classifications` (
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `classifiedDate` date NOT NULL,
  PRIMARY KEY (`warehouseId`),
  CONSTRAINT `count_classifications_ibfk_1` FOREIGN KEY (`warehouseId`) REFERENCES `warehouses` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `count_classifications` WRITE;
/*!40000 ALTER TABLE `count_classifications` DISABLE KEYS */;
/*!40000 ALTER TABLE `count_classifications` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `count_programmes`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `count_programmes` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `name` varchar(255) COLLATE utf8mb4_unicode_ci NOT NULL,
  `zone` varchar(64) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `status` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `startedAt` datetime(3) NOT NULL,
  `binCount` int DEFAULT NULL,
  `countedBinCount` int DEFAULT NULL,
  PRIMARY KEY (`id`),
  KEY `warehouseId` (`warehouseId`,`status`,`createdAt`),
  CONSTRAINT `count_programmes_ibfk_1` FOREIGN KEY (`warehouseId`) REFERENCES `warehouses` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `count_programmes` WRITE;
/*!40000 ALTER TABLE `count_programmes` DISABLE KEYS */;
INSERT INTO `count_programmes` VALUES ('01a2f884-5202-7743-9377-65891b3f44ea',1,'2027-01-09 03:35:51.042','2027-01-09 03:35:51.042','01a2f884-45ef-71af-9402-7fa6fb4ba58f','A count',NULL,'open','2027-01-09 03:35:51.042',NULL,NULL);
/*!40000 ALTER TABLE `count_programmes` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `counters`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `counters` (
  `name` varchar(64) COLLATE utf8mb4_unicode_ci NOT NULL,
  `value` bigint NOT NULL,
  PRIMARY KEY (`name`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `counters` WRITE;
/*!40000 ALTER TABLE `counters` DISABLE KEYS */;
INSERT INTO `counters` VALUES ('accountingExports.invoices',0),('barcodes',0),('bom_revisions',0),('changeFeed',97),('creditNotes',1),('managers',0),('pick_batches',1),('plans:01a2f884-45ef-71af-9402-7fa6fb4ba58f',1),('purchase_orders',6),('quotes',1),('rental_bookings',1),('sales_orders',1),('subscriptions',1),('warranty_claims',1);
/*!40000 ALTER TABLE `counters` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `customers`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `customers` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `name` varchar(255) COLLATE utf8mb4_unicode_ci NOT NULL,
  `externalId` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin DEFAULT NULL,
  `email` varchar(254) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `phone` varchar(40) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `address` mediumtext COLLATE utf8mb4_unicode_ci,
  `deleted` tinyint(1) NOT NULL,
  `shipToAddresses` mediumtext COLLATE utf8mb4_unicode_ci,
  `contacts` mediumtext COLLATE utf8mb4_unicode_ci,
  `emailsShipments` tinyint(1) NOT NULL DEFAULT '0',
  `paymentDays` int DEFAULT NULL,
  `taxCodeId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `isTaxExempt` tinyint(1) NOT NULL DEFAULT '0',
  `priceListId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `externalId` (`externalId`),
  KEY `name` (`name`),
  KEY `customers_search` (`deleted`,`name`,`id`,`externalId`,`email`),
  KEY `taxCodeId` (`taxCodeId`),
  KEY `priceListId` (`priceListId`),
  CONSTRAINT `customers_ibfk_1` FOREIGN KEY (`taxCodeId`) REFERENCES `tax_codes` (`id`),
  CONSTRAINT `customers_ibfk_2` FOREIGN KEY (`priceListId`) REFERENCES `price_lists` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `customers` WRITE;
/*!40000 ALTER TABLE `customers` DISABLE KEYS */;
INSERT INTO `customers` VALUES ('01a2f884-48e2-726f-ad4a-7ee2af619feb',2,'2027-01-09 03:35:48.706','2027-01-09 03:35:48.722','Confidential Ltd',NULL,'buyer@customer.test',NULL,NULL,0,NULL,NULL,0,NULL,NULL,0,NULL),('01a2f884-527f-705f-84cc-907e9fb06eb5',1,'2027-01-09 03:35:51.166','2027-01-09 03:35:51.166','Customer-005',NULL,NULL,NULL,NULL,0,NULL,NULL,0,NULL,NULL,0,NULL);
/*!40000 ALTER TABLE `customers` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `deferred_invoices`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `deferred_invoices` (
  `id` bigint NOT NULL AUTO_INCREMENT,
  `txnId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `originalNumber` varchar(48) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `details` mediumtext COLLATE utf8mb4_unicode_ci,
  PRIMARY KEY (`id`),
  UNIQUE KEY `txnId` (`txnId`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `deferred_invoices` WRITE;
/*!40000 ALTER TABLE `deferred_invoices` DISABLE KEYS */;
/*!40000 ALTER TABLE `deferred_invoices` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `device_enrolments`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `device_enrolments` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `name` varchar(255) COLLATE utf8mb4_unicode_ci NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `idleMinutes` int NOT NULL,
  `active` tinyint(1) NOT NULL,
  `tokenHash` char(64) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `tokenHash` (`tokenHash`),
  KEY `warehouseId` (`warehouseId`),
  CONSTRAINT `device_enrolments_ibfk_1` FOREIGN KEY (`warehouseId`) REFERENCES `warehouses` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `device_enrolments` WRITE;
/*!40000 ALTER TABLE `device_enrolments` DISABLE KEYS */;
INSERT INTO `device_enrolments` VALUES ('01a2f884-521b-71d9-b64e-534089b85dc2',1,'2027-01-09 03:35:51.067','2027-01-09 03:35:51.067','A handheld','01a2f884-45ef-71af-9402-7fa6fb4ba58f',5,1,'fea068a0db08ec86b84da84cb3b8b8936e00502782fa85b5f7b5b25a78df93ef');
/*!40000 ALTER TABLE `device_enrolments` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `devices`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `devices` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `name` varchar(255) COLLATE utf8mb4_unicode_ci NOT NULL,
  `tokenHash` char(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `userId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `lastSyncAt` datetime(3) NOT NULL,
  `unsentCount` int NOT NULL,
  PRIMARY KEY (`id`),
  KEY `userId` (`userId`),
  CONSTRAINT `devices_ibfk_1` FOREIGN KEY (`userId`) REFERENCES `users` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `devices` WRITE;
/*!40000 ALTER TABLE `devices` DISABLE KEYS */;
INSERT INTO `devices` VALUES ('01a2f884-5368-75db-b39d-8b91b25418dc','Test device','f7c325139914ca0b7deee9f01e98035f9d039485b92da39d07fe65a70d1dcfc9','01a2f884-49b9-7218-b7de-48e7155ea772','01a2f884-45ef-71af-9402-7fa6fb4ba58f','2027-01-09 03:35:52.025',0);
/*!40000 ALTER TABLE `devices` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `document_emails`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `document_emails` (
  `requestHash` char(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `recordId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `recipient` varchar(254) COLLATE utf8mb4_unicode_ci NOT NULL,
  `state` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `startedAt` datetime(3) NOT NULL,
  `leaseExpiresAt` datetime(3) NOT NULL,
  PRIMARY KEY (`requestHash`),
  KEY `recordId` (`recordId`,`startedAt`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `document_emails` WRITE;
/*!40000 ALTER TABLE `document_emails` DISABLE KEYS */;
/*!40000 ALTER TABLE `document_emails` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `entry_corrections`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `entry_corrections` (
  `id` bigint NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `lotOrSerial` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin DEFAULT NULL,
  `qty` decimal(18,4) NOT NULL,
  `unitCost` decimal(18,4) NOT NULL,
  `totalCost` decimal(18,4) NOT NULL,
  PRIMARY KEY (`id`),
  KEY `itemId` (`itemId`),
  CONSTRAINT `entry_corrections_chk_1` CHECK ((`qty` >= 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `entry_corrections` WRITE;
/*!40000 ALTER TABLE `entry_corrections` DISABLE KEYS */;
/*!40000 ALTER TABLE `entry_corrections` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `exported_bills`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `exported_bills` (
  `txnId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `revision` int NOT NULL,
  `exportId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `amount` decimal(18,4) NOT NULL,
  `partnerId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  PRIMARY KEY (`txnId`,`revision`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `exported_bills` WRITE;
/*!40000 ALTER TABLE `exported_bills` DISABLE KEYS */;
/*!40000 ALTER TABLE `exported_bills` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `exported_journal_days`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `exported_journal_days` (
  `bookedOn` date NOT NULL,
  `category` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `exportId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `valueChange` decimal(24,4) NOT NULL,
  `priceVariance` decimal(24,4) NOT NULL,
  PRIMARY KEY (`bookedOn`,`category`,`exportId`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `exported_journal_days` WRITE;
/*!40000 ALTER TABLE `exported_journal_days` DISABLE KEYS */;
/*!40000 ALTER TABLE `exported_journal_days` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `exported_purchase_orders`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `exported_purchase_orders` (
  `orderId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `exportedVersion` int NOT NULL,
  PRIMARY KEY (`orderId`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `exported_purchase_orders` WRITE;
/*!40000 ALTER TABLE `exported_purchase_orders` DISABLE KEYS */;
/*!40000 ALTER TABLE `exported_purchase_orders` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `import_progress`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `import_progress` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `phase` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `percent` int NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  PRIMARY KEY (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `import_progress` WRITE;
/*!40000 ALTER TABLE `import_progress` DISABLE KEYS */;
/*!40000 ALTER TABLE `import_progress` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `invoice_lines`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `invoice_lines` (
  `invoiceId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `position` int NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `sku` varchar(128) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `description` text COLLATE utf8mb4_unicode_ci NOT NULL,
  `uom` varchar(16) COLLATE utf8mb4_unicode_ci NOT NULL,
  `qty` decimal(18,4) NOT NULL,
  `unitPrice` decimal(18,4) NOT NULL,
  `packName` varchar(40) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `packQty` decimal(18,4) DEFAULT NULL,
  `packPrice` decimal(18,4) DEFAULT NULL,
  `grossPrice` decimal(18,4) DEFAULT NULL,
  `lineDiscountPct` decimal(18,4) DEFAULT NULL,
  `taxCodeId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `isAllowance` tinyint(1) NOT NULL DEFAULT '0',
  `amount` decimal(18,4) NOT NULL,
  `netAmount` decimal(18,4) NOT NULL,
  PRIMARY KEY (`invoiceId`,`position`),
  KEY `itemId` (`itemId`),
  CONSTRAINT `invoice_lines_ibfk_1` FOREIGN KEY (`invoiceId`) REFERENCES `invoices` (`id`) ON DELETE CASCADE,
  CONSTRAINT `invoice_lines_ibfk_2` FOREIGN KEY (`itemId`) REFERENCES `items` (`id`),
  CONSTRAINT `invoice_lines_chk_1` CHECK ((`qty` > 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `invoice_lines` WRITE;
/*!40000 ALTER TABLE `invoice_lines` DISABLE KEYS */;
INSERT INTO `invoice_lines` VALUES ('01a2f884-4b2a-7535-8486-f6ac5db6832b',0,'01a2f884-4afe-7583-b27c-a752cb2e28b6','01a2f884-4840-705b-9dfd-143a193bef25','ITEM-002','Part ITEM-002','EA',10.0000,862.4300,NULL,NULL,NULL,NULL,NULL,NULL,0,8624.3000,8624.3000),('01a2f884-4fe1-7082-9b15-049b5946727d',0,'01a2f884-4efe-761e-81a0-02ea8730416b','01a2f884-4867-75cd-8598-4a6d4151c6f5','ITEM-003','Part ITEM-003','EA',1.0000,862.4300,NULL,NULL,NULL,NULL,NULL,NULL,0,862.4300,862.4300),('01a2f884-5300-7189-9c03-d154ac86b273',0,'01a2f884-5285-7669-81ef-f35e178c7e35','01a2f884-5256-74c6-907f-ed39df131932','ITEM-004','Part ITEM-004','EA',1.0000,0.0000,NULL,NULL,NULL,NULL,NULL,NULL,0,0.0000,0.0000),('01a2f884-5346-726f-9de2-3b7b03adcf2b',0,'01a2f884-5285-7669-81ef-f35e178c7e35','01a2f884-5256-74c6-907f-ed39df131932','ITEM-004','Part ITEM-004','EA',1.0000,0.0000,NULL,NULL,NULL,NULL,NULL,NULL,0,0.0000,0.0000);
/*!40000 ALTER TABLE `invoice_lines` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `invoices`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `invoices` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `kind` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `number` varchar(48) COLLATE utf8mb4_unicode_ci NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `sourceKey` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `sourceType` varchar(32) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `sourceId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `sourceNumber` varchar(48) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `creditedInvoiceId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `creditedInvoiceNumber` varchar(48) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `customerId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `customerName` varchar(255) COLLATE utf8mb4_unicode_ci NOT NULL,
  `customerReference` varchar(128) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `billTo` mediumtext COLLATE utf8mb4_unicode_ci,
  `shipTo` mediumtext COLLATE utf8mb4_unicode_ci,
  `occurredOn` date NOT NULL,
  `invoiceDate` date NOT NULL,
  `paymentDays` int DEFAULT NULL,
  `dueDate` date DEFAULT NULL,
  `periodStart` date DEFAULT NULL,
  `periodEnd` date DEFAULT NULL,
  `note` text COLLATE utf8mb4_unicode_ci,
  `discountPct` decimal(18,4) NOT NULL DEFAULT '0.0000',
  `taxCodeId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `taxes` mediumtext COLLATE utf8mb4_unicode_ci,
  `total` decimal(18,4) NOT NULL,
  `freightAmount` decimal(18,4) NOT NULL DEFAULT '0.0000',
  `taxAmount` decimal(18,4) NOT NULL DEFAULT '0.0000',
  `grandTotal` decimal(18,4) NOT NULL,
  `lineCount` int NOT NULL,
  `exportId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `isBooked` tinyint(1) NOT NULL DEFAULT '0',
  PRIMARY KEY (`id`),
  UNIQUE KEY `number` (`number`),
  UNIQUE KEY `sourceKey` (`sourceKey`),
  KEY `invoices_search` (`warehouseId`,`createdAt`,`id`,`kind`,`number`,`sourceNumber`,`customerName`,`customerReference`),
  KEY `invoices_date` (`warehouseId`,`invoiceDate`,`id`,`kind`,`total`,`freightAmount`,`taxAmount`,`grandTotal`),
  KEY `warehouseId` (`warehouseId`,`occurredOn`),
  KEY `customerId` (`customerId`,`createdAt`),
  KEY `sourceId` (`sourceId`),
  KEY `creditedInvoiceId` (`creditedInvoiceId`),
  KEY `isBooked` (`isBooked`),
  KEY `invoices_export_amounts` (`exportId`,`invoiceDate`,`kind`,`grandTotal`,`total`,`freightAmount`),
  CONSTRAINT `invoices_ibfk_1` FOREIGN KEY (`warehouseId`) REFERENCES `warehouses` (`id`),
  CONSTRAINT `invoices_ibfk_2` FOREIGN KEY (`customerId`) REFERENCES `customers` (`id`),
  CONSTRAINT `invoices_chk_1` CHECK ((`total` >= 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `invoices` WRITE;
/*!40000 ALTER TABLE `invoices` DISABLE KEYS */;
INSERT INTO `invoices` VALUES ('01a2f884-4b2a-7535-8486-f6ac5db6832b',1,'2027-01-09 03:35:49.290','2027-01-09 03:35:49.290','invoice','A-DONE','01a2f884-45ef-71af-9402-7fa6fb4ba58f','salesOrder:01a2f884-4b00-774f-8c26-5d68439edc14','salesOrder','01a2f884-4b00-774f-8c26-5d68439edc14','A-DONE',NULL,NULL,'01a2f884-48e2-726f-ad4a-7ee2af619feb','Confidential Ltd',NULL,NULL,NULL,'2027-01-08','2027-01-08',NULL,NULL,NULL,NULL,NULL,0.0000,NULL,NULL,8624.3000,1000.0000,0.0000,9624.3000,1,'01a2f884-51cd-777b-9ba1-9c4c3dd29536',0),('01a2f884-4fe1-7082-9b15-049b5946727d',1,'2027-01-09 03:35:50.497','2027-01-09 03:35:50.497','invoice','A-CLAIMED','01a2f884-45ef-71af-9402-7fa6fb4ba58f','salesOrder:01a2f884-4f06-7039-9dd4-596b72f7335d','salesOrder','01a2f884-4f06-7039-9dd4-596b72f7335d','A-CLAIMED',NULL,NULL,'01a2f884-48e2-726f-ad4a-7ee2af619feb','Confidential Ltd',NULL,NULL,NULL,'2027-01-08','2027-01-08',NULL,NULL,NULL,NULL,NULL,0.0000,NULL,NULL,862.4300,0.0000,0.0000,862.4300,1,'01a2f884-51cd-777b-9ba1-9c4c3dd29536',0),('01a2f884-5300-7189-9c03-d154ac86b273',1,'2027-01-09 03:35:51.296','2027-01-09 03:35:51.296','invoice','SO-00001','01a2f884-45ef-71af-9402-7fa6fb4ba58f','salesOrder:01a2f884-5287-7234-a389-18633790548f','salesOrder','01a2f884-5287-7234-a389-18633790548f','SO-00001',NULL,NULL,'01a2f884-527f-705f-84cc-907e9fb06eb5','Customer-005',NULL,NULL,NULL,'2027-01-08','2027-01-08',NULL,NULL,NULL,NULL,NULL,0.0000,NULL,NULL,0.0000,0.0000,0.0000,0.0000,1,NULL,0),('01a2f884-5346-726f-9de2-3b7b03adcf2b',1,'2027-01-09 03:35:51.366','2027-01-09 03:35:51.366','creditNote','CN-00001','01a2f884-45ef-71af-9402-7fa6fb4ba58f','return:01a2f884-5327-737a-85dd-3d13b353365c','salesOrder','01a2f884-5287-7234-a389-18633790548f','SO-00001','01a2f884-5300-7189-9c03-d154ac86b273','SO-00001','01a2f884-527f-705f-84cc-907e9fb06eb5','Customer-005',NULL,NULL,NULL,'2027-01-08','2027-01-08',NULL,NULL,NULL,NULL,NULL,0.0000,NULL,NULL,0.0000,0.0000,0.0000,0.0000,1,NULL,0);
/*!40000 ALTER TABLE `invoices` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `invoicing_pauses`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `invoicing_pauses` (
  `id` int NOT NULL AUTO_INCREMENT,
  `lostAt` datetime(3) NOT NULL,
  `detectedAt` datetime(3) NOT NULL,
  `confirmedAt` datetime(3) DEFAULT NULL,
  `confirmedById` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `lastNumbers` mediumtext COLLATE utf8mb4_unicode_ci,
  PRIMARY KEY (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `invoicing_pauses` WRITE;
/*!40000 ALTER TABLE `invoicing_pauses` DISABLE KEYS */;
/*!40000 ALTER TABLE `invoicing_pauses` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `item_barcodes`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `item_barcodes` (
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `position` int NOT NULL,
  `barcode` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `packQty` decimal(18,4) NOT NULL,
  PRIMARY KEY (`itemId`,`position`),
  UNIQUE KEY `barcode` (`barcode`),
  CONSTRAINT `item_barcodes_ibfk_1` FOREIGN KEY (`itemId`) REFERENCES `items` (`id`) ON DELETE CASCADE,
  CONSTRAINT `item_barcodes_chk_1` CHECK ((`packQty` > 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `item_barcodes` WRITE;
/*!40000 ALTER TABLE `item_barcodes` DISABLE KEYS */;
INSERT INTO `item_barcodes` VALUES ('01a2f884-5256-74c6-907f-ed39df131932',0,'CASE',12.0000);
/*!40000 ALTER TABLE `item_barcodes` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `item_classes`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `item_classes` (
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `countClass` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `movedValue` decimal(24,4) NOT NULL,
  PRIMARY KEY (`warehouseId`,`itemId`),
  KEY `warehouseId` (`warehouseId`,`movedValue`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `item_classes` WRITE;
/*!40000 ALTER TABLE `item_classes` DISABLE KEYS */;
/*!40000 ALTER TABLE `item_classes` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `item_photos`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `item_photos` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `mediaType` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `content` mediumblob NOT NULL,
  `thumbnail` mediumblob NOT NULL,
  PRIMARY KEY (`id`),
  CONSTRAINT `item_photos_ibfk_1` FOREIGN KEY (`id`) REFERENCES `items` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `item_photos` WRITE;
/*!40000 ALTER TABLE `item_photos` DISABLE KEYS */;
INSERT INTO `item_photos` VALUES ('01a2f884-46ce-72cd-bff1-0cbb14f202e6','image/jpeg',_binary '�\��\�\0C\0\n\n\n		\n\Z%\Z# , #&\')*)-0-(0%()(�\�\0C\n\n\n\n(\Z\Z((((((((((((((((((((((((((((((((((((((((((((((((((��\0\0\0\"\0�\�\0\0\0\0\0\0\0\0\0\0\0\0\0\0\0\0\0�\�\0\0\0\0\0\0\0\0\0\0\0\0\0\0\0\0\0�\�\0\0\0\0\0\0\0\0\0\0\0\0\0\0\0�\�\0\0\0\0\0\0\0\0\0\0\0\0\0\0\0\0\0�\�\0\0\0?\0�\0�\n�\�',_binary '�\��\�\0C\0\n\n\n		\n\Z%\Z# , #&\')*)-0-(0%()(�\�\0C\n\n\n\n(\Z\Z((((((((((((((((((((((((((((((((((((((((((((((((((��\0\0\0\"\0�\�\0\0\0\0\0\0\0\0\0\0\0\0\0\0\0\0\0�\�\0\0\0\0\0\0\0\0\0\0\0\0\0\0\0\0\0�\�\0\0\0\0\0\0\0\0\0\0\0\0\0\0\0�\�\0\0\0\0\0\0\0\0\0\0\0\0\0\0\0\0\0�\�\0\0\0?\0�\0�\n�\�');
/*!40000 ALTER TABLE `item_photos` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `item_valuations`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `item_valuations` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `qty` decimal(18,4) NOT NULL,
  `stockValue` decimal(18,4) NOT NULL,
  `averageCost` decimal(18,4) DEFAULT NULL,
  PRIMARY KEY (`id`),
  CONSTRAINT `item_valuations_chk_1` CHECK ((`qty` >= 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `item_valuations` WRITE;
/*!40000 ALTER TABLE `item_valuations` DISABLE KEYS */;
INSERT INTO `item_valuations` VALUES ('01a2f884-46ce-72cd-bff1-0cbb14f202e6',9.0000,6580.7100,731.1900),('01a2f884-475c-731b-b0f7-ac8cbfd1844f',1.0000,0.0000,0.0000),('01a2f884-4867-75cd-8598-4a6d4151c6f5',1.0000,731.1900,731.1900),('01a2f884-5256-74c6-907f-ed39df131932',1.0000,0.0000,0.0000),('01a2f884-53b2-76a7-accf-e4844fb4ece1',5.0000,0.0000,0.0000),('01a2f884-5434-76c3-ae58-c021ee156902',1.0000,0.0000,0.0000),('01a2f884-5469-724f-99c5-4e7bcf857873',1.0000,0.0000,0.0000);
/*!40000 ALTER TABLE `item_valuations` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `items`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `items` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `sku` varchar(128) COLLATE utf8mb4_unicode_ci NOT NULL,
  `skuKey` varchar(384) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `name` varchar(255) COLLATE utf8mb4_unicode_ci NOT NULL,
  `barcode` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `rfidEpc` varchar(384) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin DEFAULT NULL,
  `uom` varchar(16) COLLATE utf8mb4_unicode_ci NOT NULL,
  `tracking` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `reorderPoint` decimal(18,4) NOT NULL,
  `unitCost` decimal(18,4) NOT NULL,
  `unitPrice` decimal(18,4) NOT NULL,
  `supplierId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `leadTimeDays` int NOT NULL,
  `currentRevision` int NOT NULL,
  `deleted` tinyint(1) NOT NULL,
  `category` varchar(64) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `description` text COLLATE utf8mb4_unicode_ci,
  `weightKg` decimal(18,4) DEFAULT NULL,
  `supplierCode` varchar(128) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `photoUpdatedAt` datetime(3) DEFAULT NULL,
  `maxQty` decimal(18,4) DEFAULT NULL,
  `minOrderQty` decimal(18,4) DEFAULT NULL,
  `orderMultiple` decimal(18,4) DEFAULT NULL,
  `packs` mediumtext COLLATE utf8mb4_unicode_ci,
  `purchasePackName` varchar(40) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `salesPackName` varchar(40) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `kind` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL DEFAULT 'stock',
  `taxCodeId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `dayRate` decimal(18,4) DEFAULT NULL,
  `weekRate` decimal(18,4) DEFAULT NULL,
  `monthRate` decimal(18,4) DEFAULT NULL,
  `turnaroundDays` int DEFAULT NULL,
  `warrantyMonths` int DEFAULT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `skuKey` (`skuKey`),
  UNIQUE KEY `barcode` (`barcode`),
  UNIQUE KEY `rfidEpc` (`rfidEpc`),
  KEY `supplierId` (`supplierId`),
  KEY `taxCodeId` (`taxCodeId`),
  KEY `items_name` (`name`),
  KEY `items_list` (`category`,`deleted`,`id`,`supplierId`,`tracking`,`reorderPoint`,`leadTimeDays`,`weightKg`,`unitCost`,`unitPrice`),
  KEY `items_search_text` (`deleted`,`sku`,`id`,`name`,`barcode`,`supplierCode`,`tracking`),
  CONSTRAINT `items_ibfk_1` FOREIGN KEY (`supplierId`) REFERENCES `suppliers` (`id`),
  CONSTRAINT `items_ibfk_2` FOREIGN KEY (`taxCodeId`) REFERENCES `tax_codes` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `items` WRITE;
/*!40000 ALTER TABLE `items` DISABLE KEYS */;
INSERT INTO `items` VALUES ('01a2f884-46ce-72cd-bff1-0cbb14f202e6',3,'2027-01-09 03:35:48.174','2027-01-09 03:35:48.426','PART','PART','Part','PART',NULL,'EA','lot',0.0000,731.1900,862.4300,NULL,0,0,0,NULL,NULL,NULL,NULL,'2027-01-09 03:35:48.426',NULL,NULL,NULL,NULL,NULL,NULL,'stock',NULL,NULL,NULL,NULL,NULL,NULL),('01a2f884-475c-731b-b0f7-ac8cbfd1844f',2,'2027-01-09 03:35:48.316','2027-01-09 03:35:48.681','ITEM-001','ITEM-001','Part ITEM-001','ITEM-001',NULL,'EA','lot',0.0000,0.0000,0.0000,NULL,0,1,0,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,'stock',NULL,NULL,NULL,NULL,NULL,NULL),('01a2f884-4840-705b-9dfd-143a193bef25',1,'2027-01-09 03:35:48.544','2027-01-09 03:35:48.544','ITEM-002','ITEM-002','Part ITEM-002','ITEM-002',NULL,'EA','none',0.0000,0.0000,862.4300,NULL,0,0,0,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,'service',NULL,NULL,NULL,NULL,NULL,NULL),('01a2f884-4867-75cd-8598-4a6d4151c6f5',1,'2027-01-09 03:35:48.583','2027-01-09 03:35:48.583','ITEM-003','ITEM-003','Part ITEM-003','ITEM-003',NULL,'EA','serial',0.0000,731.1900,862.4300,NULL,0,0,0,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,'stock',NULL,NULL,NULL,NULL,NULL,NULL),('01a2f884-5256-74c6-907f-ed39df131932',1,'2027-01-09 03:35:51.126','2027-01-09 03:35:51.126','ITEM-004','ITEM-004','Part ITEM-004','ITEM-004',NULL,'EA','none',0.0000,0.0000,0.0000,NULL,0,0,0,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,'[{\"name\":\"Pack of 12\",\"qty\":12}]',NULL,NULL,'stock',NULL,NULL,NULL,NULL,NULL,NULL),('01a2f884-5377-7065-9571-ea8c49fbf8ce',1,'2027-01-09 03:35:51.415','2027-01-09 03:35:51.415','pending','PENDING','Part pending','pending',NULL,'EA','none',0.0000,0.0000,0.0000,NULL,0,0,0,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,'stock',NULL,NULL,NULL,NULL,NULL,NULL),('01a2f884-53b2-76a7-accf-e4844fb4ece1',1,'2027-01-09 03:35:51.474','2027-01-09 03:35:51.474','synced','SYNCED','Part synced','synced',NULL,'EA','none',0.0000,0.0000,0.0000,NULL,0,0,0,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,'stock',NULL,NULL,NULL,NULL,NULL,NULL),('01a2f884-53f0-71ef-b142-4dddf9560e01',1,'2027-01-09 03:35:51.536','2027-01-09 03:35:51.536','held','HELD','Part held','held',NULL,'EA','none',0.0000,0.0000,0.0000,NULL,0,0,0,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,'stock',NULL,NULL,NULL,NULL,NULL,NULL),('01a2f884-5434-76c3-ae58-c021ee156902',1,'2027-01-09 03:35:51.604','2027-01-09 03:35:51.604','rejected','REJECTED','Part rejected','rejected',NULL,'EA','none',0.0000,0.0000,0.0000,NULL,0,0,0,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,'stock',NULL,NULL,NULL,NULL,NULL,NULL),('01a2f884-5469-724f-99c5-4e7bcf857873',1,'2027-01-09 03:35:51.657','2027-01-09 03:35:51.657','discarded','DISCARDED','Part discarded','discarded',NULL,'EA','none',0.0000,0.0000,0.0000,NULL,0,0,0,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,'stock',NULL,NULL,NULL,NULL,NULL,NULL),('01a2f884-54a0-74e1-9314-1dbd463a2237',1,'2027-01-09 03:35:51.712','2027-01-09 03:35:51.712','draft','DRAFT','Part draft','draft',NULL,'EA','none',0.0000,0.0000,0.0000,NULL,0,0,0,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,'stock',NULL,NULL,NULL,NULL,NULL,NULL);
/*!40000 ALTER TABLE `items` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `job_leases`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `job_leases` (
  `name` varchar(64) COLLATE utf8mb4_unicode_ci NOT NULL,
  `expiresAt` datetime(3) NOT NULL,
  PRIMARY KEY (`name`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `job_leases` WRITE;
/*!40000 ALTER TABLE `job_leases` DISABLE KEYS */;
/*!40000 ALTER TABLE `job_leases` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `knex_migrations`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `knex_migrations` (
  `id` int unsigned NOT NULL AUTO_INCREMENT,
  `name` varchar(255) DEFAULT NULL,
  `batch` int DEFAULT NULL,
  `migration_time` timestamp NULL DEFAULT NULL,
  PRIMARY KEY (`id`)
) ENGINE=InnoDB AUTO_INCREMENT=68 DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `knex_migrations` WRITE;
/*!40000 ALTER TABLE `knex_migrations` DISABLE KEYS */;
INSERT INTO `knex_migrations` VALUES (1,'010_accounts.js',1,'2027-01-09 02:13:56'),(2,'020_master_data.js',1,'2027-01-09 02:13:56'),(3,'030_orders.js',1,'2027-01-09 02:13:56'),(4,'040_ledger.js',1,'2027-01-09 02:13:56'),(5,'045_import_progress.js',1,'2027-01-09 02:13:56'),(6,'045_replica_pins.js',1,'2027-01-09 02:13:56'),(7,'050_sales.js',1,'2027-01-09 02:13:57'),(8,'060_production.js',1,'2027-01-09 02:13:57'),(9,'070_rentals.js',1,'2027-01-09 02:13:57'),(10,'080_integrations.js',1,'2027-01-09 02:13:57'),(11,'085_value_totals.js',1,'2027-01-09 02:13:57'),(12,'090_short_items.js',1,'2027-01-09 02:13:57'),(13,'095_covering_indexes.js',1,'2027-01-09 02:13:57'),(14,'100_search_keys.js',1,'2027-01-09 02:13:57'),(15,'110_stock_model.js',1,'2027-01-09 02:13:58'),(16,'115_observations.js',1,'2027-01-09 02:13:58'),(17,'120_mail_and_key_owners.js',1,'2027-01-09 02:13:58'),(18,'130_edit_ids.js',1,'2027-01-09 02:13:58'),(19,'140_lists.js',1,'2027-01-09 02:13:58'),(20,'141_item_details.js',1,'2027-01-09 02:13:58'),(21,'142_list_columns.js',1,'2027-01-09 02:13:58'),(22,'143_list_indexes.js',1,'2027-01-09 02:13:58'),(23,'144_item_list_index.js',1,'2027-01-09 02:13:59'),(24,'145_customer_lists.js',1,'2027-01-09 02:13:59'),(25,'146_images.js',1,'2027-01-09 02:13:59'),(26,'148_item_search.js',1,'2027-01-09 02:13:59'),(27,'150_reservations.js',1,'2027-01-09 02:13:59'),(28,'151_backorder_totals.js',1,'2027-01-09 02:13:59'),(29,'152_bin_positions.js',1,'2027-01-09 02:13:59'),(30,'153_pick_faces.js',1,'2027-01-09 02:13:59'),(31,'155_pick_batches.js',1,'2027-01-09 02:13:59'),(32,'156_shipments.js',1,'2027-01-09 02:13:59'),(33,'160_pallets.js',1,'2027-01-09 02:13:59'),(34,'161_entry_corrections.js',1,'2027-01-09 02:13:59'),(35,'165_backflush_and_scrap.js',1,'2027-01-09 02:13:59'),(36,'166_cycle_counts.js',1,'2027-01-09 02:13:59'),(37,'170_transfer_orders.js',1,'2027-01-09 02:13:59'),(38,'171_reorder_rules.js',1,'2027-01-09 02:14:00'),(39,'175_packs.js',1,'2027-01-09 02:14:00'),(40,'176_prices_and_tax.js',1,'2027-01-09 02:14:00'),(41,'180_journal.js',1,'2027-01-09 02:14:00'),(42,'181_delivery_indexes.js',1,'2027-01-09 02:14:00'),(43,'185_stock_totals.js',1,'2027-01-09 02:14:00'),(44,'186_order_indexes.js',1,'2027-01-09 02:14:00'),(45,'187_carton_tracking_index.js',1,'2027-01-09 02:14:00'),(46,'188_transfer_packs.js',1,'2027-01-09 02:14:00'),(47,'190_invoices.js',1,'2027-01-09 02:14:00'),(48,'191_earlier_invoices.js',1,'2027-01-09 02:14:00'),(49,'192_accounting_exports.js',1,'2027-01-09 02:14:00'),(50,'195_company_tax_number.js',1,'2027-01-09 02:14:00'),(51,'196_bill_suppliers.js',1,'2027-01-09 02:14:00'),(52,'200_fleet_serials.js',1,'2027-01-09 02:14:00'),(53,'201_bookings_and_subscriptions.js',1,'2027-01-09 02:14:01'),(54,'202_earlier_rentals.js',1,'2027-01-09 02:14:01'),(55,'205_warranties.js',1,'2027-01-09 02:14:01'),(56,'206_earlier_sold_units.js',1,'2027-01-09 02:14:01'),(57,'208_subscription_cancellation.js',1,'2027-01-09 02:14:01'),(58,'210_additional_roles.js',1,'2027-01-09 02:14:01'),(59,'211_shared_devices.js',1,'2027-01-09 02:14:01'),(60,'215_restore_recovery.js',1,'2027-01-09 02:14:01'),(61,'218_deferred_details.js',1,'2027-01-09 02:14:01'),(62,'219_backup_end.js',1,'2027-01-09 02:14:01'),(63,'220_serial_totals.js',1,'2027-01-09 02:14:01'),(64,'221_replica_cutoffs.js',1,'2027-01-09 02:14:01'),(65,'222_item_name_index.js',1,'2027-01-09 02:14:01'),(66,'223_pending_export_summaries.js',1,'2027-01-09 02:14:01'),(67,'225_bulk_creation.js',1,'2027-01-09 02:14:02');
/*!40000 ALTER TABLE `knex_migrations` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `knex_migrations_lock`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `knex_migrations_lock` (
  `index` int unsigned NOT NULL AUTO_INCREMENT,
  `is_locked` int DEFAULT NULL,
  PRIMARY KEY (`index`)
) ENGINE=InnoDB AUTO_INCREMENT=3 DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `knex_migrations_lock` WRITE;
/*!40000 ALTER TABLE `knex_migrations_lock` DISABLE KEYS */;
INSERT INTO `knex_migrations_lock` VALUES (2,0);
/*!40000 ALTER TABLE `knex_migrations_lock` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `ledger_entries`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `ledger_entries` (
  `id` bigint NOT NULL AUTO_INCREMENT,
  `txnId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `type` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `lotOrSerial` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `fromBinId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `toBinId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `qty` decimal(18,4) NOT NULL,
  `unitCost` decimal(18,4) NOT NULL,
  `valueChange` decimal(18,4) NOT NULL,
  `refType` varchar(32) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `refId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `refLineId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `userId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `postedAt` datetime(3) NOT NULL,
  `occurredAt` datetime(3) NOT NULL,
  `category` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `fromWarehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `fromPalletCode` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL DEFAULT '',
  `toWarehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `toPalletCode` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL DEFAULT '',
  `deviceId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `priceVariance` decimal(18,4) NOT NULL DEFAULT '0.0000',
  PRIMARY KEY (`id`),
  KEY `txnId` (`txnId`),
  KEY `ledger_entries_item` (`itemId`,`warehouseId`),
  KEY `ledger_entries_lot` (`itemId`,`lotOrSerial`),
  KEY `ledger_entries_ref` (`refId`,`type`),
  KEY `fromBinId` (`fromBinId`),
  KEY `toBinId` (`toBinId`),
  KEY `ledger_entries_time` (`itemId`,`occurredAt`),
  KEY `ledger_entries_history` (`warehouseId`,`occurredAt`),
  KEY `ledger_entries_category` (`category`,`warehouseId`,`occurredAt`),
  KEY `ledger_entries_user` (`userId`,`warehouseId`,`occurredAt`),
  CONSTRAINT `ledger_entries_ibfk_1` FOREIGN KEY (`itemId`) REFERENCES `items` (`id`),
  CONSTRAINT `ledger_entries_ibfk_2` FOREIGN KEY (`fromBinId`) REFERENCES `bins` (`id`),
  CONSTRAINT `ledger_entries_ibfk_3` FOREIGN KEY (`toBinId`) REFERENCES `bins` (`id`),
  CONSTRAINT `ledger_entries_qty` CHECK ((`qty` >= 0))
) ENGINE=InnoDB AUTO_INCREMENT=17 DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `ledger_entries` WRITE;
/*!40000 ALTER TABLE `ledger_entries` DISABLE KEYS */;
INSERT INTO `ledger_entries` VALUES (1,'01a2f884-4a16-7704-a2a2-c602573bfaf7','receipt','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-46ce-72cd-bff1-0cbb14f202e6','A-LOT',NULL,'01a2f884-49cc-70d4-83f7-3b86bf3a1316',10.0000,731.1900,7311.9000,'purchaseOrder','01a2f884-49fc-7646-abd9-70700df8211b','01a2f884-49f7-740d-a423-4e6546946451','01a2f884-4606-711a-9d60-151d600de83b','2027-01-09 03:35:49.054','2027-01-09 03:35:49.054','2027-01-09 03:35:49.054','purchase',NULL,'','01a2f884-45ef-71af-9402-7fa6fb4ba58f','',NULL,0.0000),(2,'01a2f884-4ab5-77b4-99b7-05fa952b5354','pick','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-46ce-72cd-bff1-0cbb14f202e6','A-LOT','01a2f884-49cc-70d4-83f7-3b86bf3a1316','01a2f884-45f0-77d3-b519-9a95fcf0e9eb',1.0000,731.1900,0.0000,'salesOrder','01a2f884-4a93-752b-b8ff-02cd9fd350c4',NULL,'01a2f884-4606-711a-9d60-151d600de83b','2027-01-09 03:35:49.195','2027-01-09 03:35:49.195','2027-01-09 03:35:49.195','move','01a2f884-45ef-71af-9402-7fa6fb4ba58f','','01a2f884-45ef-71af-9402-7fa6fb4ba58f','',NULL,0.0000),(3,'01a2f884-4b91-77e6-96f6-6514fc1d057e','issue','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-46ce-72cd-bff1-0cbb14f202e6','A-LOT','01a2f884-49cc-70d4-83f7-3b86bf3a1316',NULL,1.0000,731.1900,-731.1900,'workOrder','01a2f884-4b67-738e-bef3-4bc041a06d11',NULL,'01a2f884-4606-711a-9d60-151d600de83b','2027-01-09 03:35:49.404','2027-01-09 03:35:49.404','2027-01-09 03:35:49.404','consumption','01a2f884-45ef-71af-9402-7fa6fb4ba58f','',NULL,'',NULL,0.0000),(4,'01a2f884-4ebe-768c-82d2-aecaa50588c4','adjust','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-4867-75cd-8598-4a6d4151c6f5','A-SOLD',NULL,'01a2f884-49cc-70d4-83f7-3b86bf3a1316',1.0000,731.1900,731.1900,NULL,NULL,NULL,'01a2f884-4606-711a-9d60-151d600de83b','2027-01-09 03:35:50.230','2027-01-09 03:35:50.230','2027-01-09 03:35:50.230','adjustment',NULL,'','01a2f884-45ef-71af-9402-7fa6fb4ba58f','',NULL,0.0000),(5,'01a2f884-4f25-7550-9bfa-2f9fee4b9d85','pick','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-4867-75cd-8598-4a6d4151c6f5','A-SOLD','01a2f884-49cc-70d4-83f7-3b86bf3a1316','01a2f884-45f0-77d3-b519-9a95fcf0e9eb',1.0000,731.1900,0.0000,'salesOrder','01a2f884-4f06-7039-9dd4-596b72f7335d',NULL,'01a2f884-4606-711a-9d60-151d600de83b','2027-01-09 03:35:50.340','2027-01-09 03:35:50.340','2027-01-09 03:35:50.340','move','01a2f884-45ef-71af-9402-7fa6fb4ba58f','','01a2f884-45ef-71af-9402-7fa6fb4ba58f','',NULL,0.0000),(6,'01a2f884-4f9e-7527-b05f-80067bcffc6a','shipment','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-4867-75cd-8598-4a6d4151c6f5','A-SOLD','01a2f884-45f0-77d3-b519-9a95fcf0e9eb',NULL,1.0000,731.1900,-731.1900,'salesOrder','01a2f884-4f06-7039-9dd4-596b72f7335d','01a2f884-4efe-761e-81a0-02ea8730416b','01a2f884-4606-711a-9d60-151d600de83b','2027-01-09 03:35:50.470','2027-01-09 03:35:50.470','2027-01-09 03:35:50.470','sale','01a2f884-45ef-71af-9402-7fa6fb4ba58f','',NULL,'',NULL,0.0000),(7,'01a2f884-5071-73b0-94fe-cd667e44afc9','adjust','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-4867-75cd-8598-4a6d4151c6f5','A-UNIT',NULL,'01a2f884-49cc-70d4-83f7-3b86bf3a1316',1.0000,731.1900,731.1900,NULL,NULL,NULL,'01a2f884-4606-711a-9d60-151d600de83b','2027-01-09 03:35:50.670','2027-01-09 03:35:50.670','2027-01-09 03:35:50.670','adjustment',NULL,'','01a2f884-45ef-71af-9402-7fa6fb4ba58f','',NULL,0.0000),(8,'01a2f884-50a7-7151-9e44-c1fcbf261c4a','adjust','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-475c-731b-b0f7-ac8cbfd1844f','A-LOT',NULL,'01a2f884-49cc-70d4-83f7-3b86bf3a1316',1.0000,0.0000,0.0000,NULL,NULL,NULL,'01a2f884-4606-711a-9d60-151d600de83b','2027-01-09 03:35:50.731','2027-01-09 03:35:50.731','2027-01-09 03:35:50.731','adjustment',NULL,'','01a2f884-45ef-71af-9402-7fa6fb4ba58f','A-PALLET',NULL,0.0000),(9,'01a2f884-5115-71f1-a338-3b43d394a727','rentalOut','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-4867-75cd-8598-4a6d4151c6f5','A-UNIT','01a2f884-49cc-70d4-83f7-3b86bf3a1316','01a2f884-45f0-77d3-b519-a0d5ea9fe71b',1.0000,731.1900,0.0000,NULL,NULL,NULL,'01a2f884-4606-711a-9d60-151d600de83b','2027-01-09 03:35:50.815','2027-01-09 03:35:50.815','2027-01-09 03:35:50.815','rental','01a2f884-45ef-71af-9402-7fa6fb4ba58f','','01a2f884-45ef-71af-9402-7fa6fb4ba58f','',NULL,0.0000),(10,'01a2f884-5269-72ed-8c63-725acdc4184c','adjust','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-5256-74c6-907f-ed39df131932','',NULL,'01a2f884-49cc-70d4-83f7-3b86bf3a1316',1.0000,0.0000,0.0000,NULL,NULL,NULL,'01a2f884-4606-711a-9d60-151d600de83b','2027-01-09 03:35:51.160','2027-01-09 03:35:51.160','2027-01-09 03:35:51.160','adjustment',NULL,'','01a2f884-45ef-71af-9402-7fa6fb4ba58f','',NULL,0.0000),(11,'01a2f884-5294-7535-bfc4-42c99aea6a07','pick','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-5256-74c6-907f-ed39df131932','','01a2f884-49cc-70d4-83f7-3b86bf3a1316','01a2f884-45f0-77d3-b519-9a95fcf0e9eb',1.0000,0.0000,0.0000,'salesOrder','01a2f884-5287-7234-a389-18633790548f',NULL,'01a2f884-4606-711a-9d60-151d600de83b','2027-01-09 03:35:51.207','2027-01-09 03:35:51.207','2027-01-09 03:35:51.207','move','01a2f884-45ef-71af-9402-7fa6fb4ba58f','','01a2f884-45ef-71af-9402-7fa6fb4ba58f','',NULL,0.0000),(12,'01a2f884-52cc-7656-98b7-580667657616','shipment','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-5256-74c6-907f-ed39df131932','','01a2f884-45f0-77d3-b519-9a95fcf0e9eb',NULL,1.0000,0.0000,0.0000,'salesOrder','01a2f884-5287-7234-a389-18633790548f','01a2f884-5285-7669-81ef-f35e178c7e35','01a2f884-4606-711a-9d60-151d600de83b','2027-01-09 03:35:51.269','2027-01-09 03:35:51.269','2027-01-09 03:35:51.269','sale','01a2f884-45ef-71af-9402-7fa6fb4ba58f','',NULL,'',NULL,0.0000),(13,'01a2f884-5327-737a-85dd-3d13b353365c','return','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-5256-74c6-907f-ed39df131932','',NULL,'01a2f884-45f0-77d3-b519-9f24170b3d95',1.0000,0.0000,0.0000,'salesOrder','01a2f884-5287-7234-a389-18633790548f','01a2f884-5285-7669-81ef-f35e178c7e35','01a2f884-4606-711a-9d60-151d600de83b','2027-01-09 03:35:51.347','2027-01-09 03:35:51.347','2027-01-09 03:35:51.347','customerReturn',NULL,'','01a2f884-45ef-71af-9402-7fa6fb4ba58f','',NULL,0.0000),(14,'01a2f884-55f7-7581-85b6-8e306036ca9c','receipt','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-5469-724f-99c5-4e7bcf857873','',NULL,'01a2f884-45f0-77d3-b519-96f1b5c5d274',1.0000,0.0000,0.0000,'purchaseOrder','01a2f884-5482-7400-b6ea-11c4427dcf58','01a2f884-5480-734d-acca-527d5988ee95','01a2f884-4606-711a-9d60-151d600de83b','2027-01-09 03:35:52.092','2027-01-09 03:35:52.092','2027-01-09 03:35:52.092','purchase',NULL,'','01a2f884-45ef-71af-9402-7fa6fb4ba58f','',NULL,0.0000),(15,'01a2f884-5625-74a9-9900-d6af05c23e3c','receipt','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-5434-76c3-ae58-c021ee156902','',NULL,'01a2f884-45f0-77d3-b519-96f1b5c5d274',1.0000,0.0000,0.0000,'purchaseOrder','01a2f884-5454-707a-b239-b734290e372c','01a2f884-5452-72b9-85a7-2e02c0eed2d9','01a2f884-4606-711a-9d60-151d600de83b','2027-01-09 03:35:52.115','2027-01-09 03:35:52.115','2027-01-09 03:35:52.115','purchase',NULL,'','01a2f884-45ef-71af-9402-7fa6fb4ba58f','',NULL,0.0000),(16,'01a2f884-566a-700f-bd14-b00240ed3ca4','receipt','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-53b2-76a7-accf-e4844fb4ece1','',NULL,'01a2f884-45f0-77d3-b519-96f1b5c5d274',5.0000,0.0000,0.0000,'purchaseOrder','01a2f884-53cc-75f9-8c83-5ac1a1914663','01a2f884-53ca-71a4-b99f-6b726285f1a4','01a2f884-49b9-7218-b7de-48e7155ea772','2027-01-09 03:35:52.170','2027-01-09 03:35:52.209','2027-01-09 03:35:52.170','purchase',NULL,'','01a2f884-45ef-71af-9402-7fa6fb4ba58f','','01a2f884-5368-75db-b39d-8b91b25418dc',0.0000);
/*!40000 ALTER TABLE `ledger_entries` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `lot_events`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `lot_events` (
  `id` bigint NOT NULL AUTO_INCREMENT,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `lotOrSerial` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `type` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `details` mediumtext COLLATE utf8mb4_unicode_ci NOT NULL,
  `userId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  PRIMARY KEY (`id`),
  KEY `itemId` (`itemId`,`lotOrSerial`),
  KEY `userId` (`userId`),
  CONSTRAINT `lot_events_ibfk_1` FOREIGN KEY (`userId`) REFERENCES `users` (`id`)
) ENGINE=InnoDB AUTO_INCREMENT=3 DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `lot_events` WRITE;
/*!40000 ALTER TABLE `lot_events` DISABLE KEYS */;
INSERT INTO `lot_events` VALUES (1,'01a2f884-4867-75cd-8598-4a6d4151c6f5','A-UNIT','enrol','{}','01a2f884-4606-711a-9d60-151d600de83b','2027-01-09 03:35:50.782'),(2,'01a2f884-46ce-72cd-bff1-0cbb14f202e6','A-LOT','hold','{\"reason\":\"Inspection\"}','01a2f884-4606-711a-9d60-151d600de83b','2027-01-09 03:35:51.096');
/*!40000 ALTER TABLE `lot_events` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `lots`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `lots` (
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `lotOrSerial` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `expiryDate` date DEFAULT NULL,
  `holdReason` varchar(1000) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `heldById` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `heldAt` datetime(3) DEFAULT NULL,
  `holds` mediumtext COLLATE utf8mb4_unicode_ci,
  `foldedCode` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin GENERATED ALWAYS AS (upper(`lotOrSerial`)) STORED,
  PRIMARY KEY (`itemId`,`lotOrSerial`),
  KEY `lotOrSerial` (`lotOrSerial`),
  KEY `expiryDate` (`expiryDate`),
  KEY `heldAt` (`heldAt`),
  KEY `foldedCode` (`foldedCode`,`itemId`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `lots` WRITE;
/*!40000 ALTER TABLE `lots` DISABLE KEYS */;
INSERT INTO `lots` (`itemId`, `lotOrSerial`, `expiryDate`, `holdReason`, `heldById`, `heldAt`, `holds`) VALUES ('01a2f884-46ce-72cd-bff1-0cbb14f202e6','A-LOT',NULL,'Inspection','01a2f884-4606-711a-9d60-151d600de83b','2027-01-09 03:35:51.092','[{\"originId\":\"01a2f884-46ce-72cd-bff1-0cbb14f202e6|A-LOT\",\"holdReason\":\"Inspection\",\"heldById\":\"01a2f884-4606-711a-9d60-151d600de83b\",\"heldAt\":\"2027-01-09T03:35:51.092Z\"}]'),('01a2f884-475c-731b-b0f7-ac8cbfd1844f','A-LOT',NULL,NULL,NULL,NULL,NULL),('01a2f884-4867-75cd-8598-4a6d4151c6f5','A-SOLD',NULL,NULL,NULL,NULL,NULL),('01a2f884-4867-75cd-8598-4a6d4151c6f5','A-UNIT',NULL,NULL,NULL,NULL,NULL);
/*!40000 ALTER TABLE `lots` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `opportunities`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `opportunities` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `name` varchar(255) COLLATE utf8mb4_unicode_ci NOT NULL,
  `externalId` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin DEFAULT NULL,
  `customerId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `ownerId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `stage` varchar(128) COLLATE utf8mb4_unicode_ci NOT NULL,
  `status` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `amount` decimal(18,4) NOT NULL,
  `note` text COLLATE utf8mb4_unicode_ci,
  PRIMARY KEY (`id`),
  UNIQUE KEY `externalId` (`externalId`),
  KEY `createdAt` (`createdAt`),
  KEY `status` (`status`,`createdAt`),
  KEY `ownerId` (`ownerId`,`status`,`createdAt`),
  KEY `customerId` (`customerId`),
  KEY `opportunities_search` (`createdAt`,`id`,`status`,`ownerId`,`name`,`stage`,`externalId`,`customerId`),
  CONSTRAINT `opportunities_ibfk_1` FOREIGN KEY (`customerId`) REFERENCES `customers` (`id`),
  CONSTRAINT `opportunities_ibfk_2` FOREIGN KEY (`ownerId`) REFERENCES `users` (`id`),
  CONSTRAINT `opportunities_chk_1` CHECK ((`amount` >= 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `opportunities` WRITE;
/*!40000 ALTER TABLE `opportunities` DISABLE KEYS */;
INSERT INTO `opportunities` VALUES ('01a2f884-4e1f-7096-ac81-05a5588a6948',1,'2027-01-09 03:35:50.047','2027-01-09 03:35:50.047','A deal','A-EXT','01a2f884-48e2-726f-ad4a-7ee2af619feb','01a2f884-49a3-76e4-8d35-9805b8dd790d','Prospecting','open',862.4300,NULL);
/*!40000 ALTER TABLE `opportunities` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `opportunity_lines`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `opportunity_lines` (
  `opportunityId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `position` int NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `qty` decimal(18,4) NOT NULL,
  `price` decimal(18,4) NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  PRIMARY KEY (`opportunityId`,`position`),
  UNIQUE KEY `id` (`id`),
  KEY `itemId` (`itemId`),
  CONSTRAINT `opportunity_lines_ibfk_1` FOREIGN KEY (`opportunityId`) REFERENCES `opportunities` (`id`) ON DELETE CASCADE,
  CONSTRAINT `opportunity_lines_ibfk_2` FOREIGN KEY (`itemId`) REFERENCES `items` (`id`),
  CONSTRAINT `opportunity_lines_chk_1` CHECK ((`qty` > 0)),
  CONSTRAINT `opportunity_lines_chk_2` CHECK ((`price` >= 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `opportunity_lines` WRITE;
/*!40000 ALTER TABLE `opportunity_lines` DISABLE KEYS */;
INSERT INTO `opportunity_lines` VALUES ('01a2f884-4e1f-7096-ac81-05a5588a6948',0,'01a2f884-46ce-72cd-bff1-0cbb14f202e6',1.0000,862.4300,'01a2f884-4e18-7087-be3f-fb2680bb85da');
/*!40000 ALTER TABLE `opportunity_lines` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `pallet_locks`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `pallet_locks` (
  `code` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  PRIMARY KEY (`code`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `pallet_locks` WRITE;
/*!40000 ALTER TABLE `pallet_locks` DISABLE KEYS */;
INSERT INTO `pallet_locks` VALUES ('A-PALLET');
/*!40000 ALTER TABLE `pallet_locks` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `pending_bill_summaries`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `pending_bill_summaries` (
  `orderId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `orderVersion` int NOT NULL,
  `warehouseVersion` int NOT NULL,
  `exportCount` int NOT NULL,
  `documentCount` int NOT NULL,
  `total` decimal(24,4) NOT NULL,
  `firstDate` date DEFAULT NULL,
  `lastDate` date DEFAULT NULL,
  PRIMARY KEY (`orderId`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `pending_bill_summaries` WRITE;
/*!40000 ALTER TABLE `pending_bill_summaries` DISABLE KEYS */;
/*!40000 ALTER TABLE `pending_bill_summaries` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `pending_totals`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `pending_totals` (
  `id` bigint NOT NULL AUTO_INCREMENT,
  `tableName` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `recordIds` mediumtext COLLATE utf8mb4_unicode_ci NOT NULL,
  PRIMARY KEY (`id`)
) ENGINE=InnoDB AUTO_INCREMENT=14 DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `pending_totals` WRITE;
/*!40000 ALTER TABLE `pending_totals` DISABLE KEYS */;
INSERT INTO `pending_totals` VALUES (1,'warehouses','[\"01a2f884-45ef-71af-9402-7fa6fb4ba58f\"]'),(2,'items','[\"01a2f884-46ce-72cd-bff1-0cbb14f202e6\"]'),(3,'items','[\"01a2f884-475c-731b-b0f7-ac8cbfd1844f\"]'),(4,'items','[\"01a2f884-4840-705b-9dfd-143a193bef25\"]'),(5,'items','[\"01a2f884-4867-75cd-8598-4a6d4151c6f5\"]'),(6,'warehouses','[\"01a2f884-4e49-713b-b3bb-7cdf40b01c55\"]'),(7,'items','[\"01a2f884-5256-74c6-907f-ed39df131932\"]'),(8,'items','[\"01a2f884-5377-7065-9571-ea8c49fbf8ce\"]'),(9,'items','[\"01a2f884-53b2-76a7-accf-e4844fb4ece1\"]'),(10,'items','[\"01a2f884-53f0-71ef-b142-4dddf9560e01\"]'),(11,'items','[\"01a2f884-5434-76c3-ae58-c021ee156902\"]'),(12,'items','[\"01a2f884-5469-724f-99c5-4e7bcf857873\"]'),(13,'items','[\"01a2f884-54a0-74e1-9314-1dbd463a2237\"]');
/*!40000 ALTER TABLE `pending_totals` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `pick_batch_orders`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `pick_batch_orders` (
  `batchId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `position` int NOT NULL,
  `orderId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  PRIMARY KEY (`batchId`,`position`),
  KEY `orderId` (`orderId`),
  CONSTRAINT `pick_batch_orders_ibfk_1` FOREIGN KEY (`batchId`) REFERENCES `pick_batches` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `pick_batch_orders` WRITE;
/*!40000 ALTER TABLE `pick_batch_orders` DISABLE KEYS */;
INSERT INTO `pick_batch_orders` VALUES ('01a2f884-4e0f-775e-904f-20c60f28d234',0,'01a2f884-4aec-7298-96e5-a1dbdcdd30fc');
/*!40000 ALTER TABLE `pick_batch_orders` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `pick_batches`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `pick_batches` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `number` varchar(48) COLLATE utf8mb4_unicode_ci NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `status` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `assigneeId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `pickerName` varchar(255) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `claimId` varchar(73) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `orderIds` mediumtext COLLATE utf8mb4_unicode_ci NOT NULL,
  `orderCount` int NOT NULL,
  `stops` mediumtext COLLATE utf8mb4_unicode_ci NOT NULL,
  `distance` decimal(18,4) NOT NULL,
  `singleOrderDistance` decimal(18,4) NOT NULL,
  `finishedAt` datetime(3) DEFAULT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `number` (`number`),
  KEY `warehouseId` (`warehouseId`,`status`,`finishedAt`),
  KEY `assigneeId` (`assigneeId`),
  CONSTRAINT `pick_batches_ibfk_1` FOREIGN KEY (`warehouseId`) REFERENCES `warehouses` (`id`),
  CONSTRAINT `pick_batches_ibfk_2` FOREIGN KEY (`assigneeId`) REFERENCES `users` (`id`) ON DELETE SET NULL
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `pick_batches` WRITE;
/*!40000 ALTER TABLE `pick_batches` DISABLE KEYS */;
INSERT INTO `pick_batches` VALUES ('01a2f884-4e0f-775e-904f-20c60f28d234',1,'2027-01-09 03:35:50.031','2027-01-09 03:35:50.031','B-00001','01a2f884-45ef-71af-9402-7fa6fb4ba58f','ready',NULL,NULL,NULL,'[\"01a2f884-4aec-7298-96e5-a1dbdcdd30fc\"]',1,'[{\"binId\":\"01a2f884-49cc-70d4-83f7-3b86bf3a1316\",\"lines\":[{\"orderId\":\"01a2f884-4aec-7298-96e5-a1dbdcdd30fc\",\"itemId\":\"01a2f884-46ce-72cd-bff1-0cbb14f202e6\",\"qty\":1}]}]',1.5000,1.5000,NULL);
/*!40000 ALTER TABLE `pick_batches` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `pick_faces`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `pick_faces` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `binId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `minQty` decimal(18,4) NOT NULL,
  `maxQty` decimal(18,4) NOT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `binId` (`binId`,`itemId`),
  KEY `warehouseId` (`warehouseId`),
  KEY `itemId` (`itemId`),
  CONSTRAINT `pick_faces_ibfk_1` FOREIGN KEY (`binId`) REFERENCES `bins` (`id`) ON DELETE CASCADE,
  CONSTRAINT `pick_faces_ibfk_2` FOREIGN KEY (`itemId`) REFERENCES `items` (`id`) ON DELETE CASCADE,
  CONSTRAINT `pick_faces_chk_1` CHECK (((`minQty` >= 0) and (`maxQty` >= `minQty`)))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `pick_faces` WRITE;
/*!40000 ALTER TABLE `pick_faces` DISABLE KEYS */;
INSERT INTO `pick_faces` VALUES ('01a2f884-506b-7657-a463-da11968d2a77',1,'2027-01-09 03:35:50.635','2027-01-09 03:35:50.635','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-49cc-70d4-83f7-3b86bf3a1316','01a2f884-4867-75cd-8598-4a6d4151c6f5',1.0000,2.0000);
/*!40000 ALTER TABLE `pick_faces` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `price_list_prices`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `price_list_prices` (
  `priceListId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `position` int NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `minQty` decimal(18,4) NOT NULL,
  `unitPrice` decimal(18,4) NOT NULL,
  PRIMARY KEY (`priceListId`,`position`),
  KEY `itemId` (`itemId`),
  CONSTRAINT `price_list_prices_ibfk_1` FOREIGN KEY (`priceListId`) REFERENCES `price_lists` (`id`) ON DELETE CASCADE,
  CONSTRAINT `price_list_prices_ibfk_2` FOREIGN KEY (`itemId`) REFERENCES `items` (`id`),
  CONSTRAINT `price_list_prices_chk_1` CHECK ((`minQty` >= 0)),
  CONSTRAINT `price_list_prices_chk_2` CHECK ((`unitPrice` >= 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `price_list_prices` WRITE;
/*!40000 ALTER TABLE `price_list_prices` DISABLE KEYS */;
INSERT INTO `price_list_prices` VALUES ('01a2f884-4947-7490-9969-c22781de656a',0,'01a2f884-4946-74d4-bde5-8cab10f90219','01a2f884-46ce-72cd-bff1-0cbb14f202e6',1.0000,862.4300);
/*!40000 ALTER TABLE `price_list_prices` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `price_lists`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `price_lists` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `name` varchar(255) COLLATE utf8mb4_unicode_ci NOT NULL,
  `priceCount` int NOT NULL,
  PRIMARY KEY (`id`),
  KEY `name` (`name`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `price_lists` WRITE;
/*!40000 ALTER TABLE `price_lists` DISABLE KEYS */;
INSERT INTO `price_lists` VALUES ('01a2f884-4947-7490-9969-c22781de656a',1,'2027-01-09 03:35:48.807','2027-01-09 03:35:48.807','Trade',1);
/*!40000 ALTER TABLE `price_lists` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `purchase_order_lines`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `purchase_order_lines` (
  `orderId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `position` int NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `qtyOrdered` decimal(18,4) NOT NULL,
  `qtyReceived` decimal(18,4) NOT NULL,
  `dueDate` date DEFAULT NULL,
  `unitCost` decimal(18,4) NOT NULL,
  `packName` varchar(40) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `packQty` decimal(18,4) DEFAULT NULL,
  `packCost` decimal(18,4) DEFAULT NULL,
  `costRemainder` decimal(18,4) NOT NULL DEFAULT '0.0000',
  PRIMARY KEY (`orderId`,`position`),
  UNIQUE KEY `id` (`id`),
  KEY `itemId` (`itemId`),
  CONSTRAINT `purchase_order_lines_ibfk_1` FOREIGN KEY (`orderId`) REFERENCES `purchase_orders` (`id`) ON DELETE CASCADE,
  CONSTRAINT `purchase_order_lines_ibfk_2` FOREIGN KEY (`itemId`) REFERENCES `items` (`id`),
  CONSTRAINT `purchase_order_lines_chk_1` CHECK ((`qtyOrdered` > 0)),
  CONSTRAINT `purchase_order_lines_chk_2` CHECK ((`qtyReceived` >= 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `purchase_order_lines` WRITE;
/*!40000 ALTER TABLE `purchase_order_lines` DISABLE KEYS */;
INSERT INTO `purchase_order_lines` VALUES ('01a2f884-49fc-7646-abd9-70700df8211b',0,'01a2f884-49f7-740d-a423-4e6546946451','01a2f884-46ce-72cd-bff1-0cbb14f202e6',10.0000,10.0000,NULL,731.1900,NULL,NULL,NULL,0.0000),('01a2f884-5397-7581-851c-f431499a0c2a',0,'01a2f884-5395-7640-a5a9-6c55c057faa7','01a2f884-5377-7065-9571-ea8c49fbf8ce',5.0000,0.0000,NULL,0.0000,NULL,NULL,NULL,0.0000),('01a2f884-53cc-75f9-8c83-5ac1a1914663',0,'01a2f884-53ca-71a4-b99f-6b726285f1a4','01a2f884-53b2-76a7-accf-e4844fb4ece1',5.0000,5.0000,NULL,0.0000,NULL,NULL,NULL,0.0000),('01a2f884-541f-76b1-ad44-2dc1c80ae123',0,'01a2f884-541d-7243-8b81-7432efbe92e0','01a2f884-53f0-71ef-b142-4dddf9560e01',1.0000,0.0000,NULL,0.0000,NULL,NULL,NULL,0.0000),('01a2f884-5454-707a-b239-b734290e372c',0,'01a2f884-5452-72b9-85a7-2e02c0eed2d9','01a2f884-5434-76c3-ae58-c021ee156902',5.0000,1.0000,NULL,0.0000,NULL,NULL,NULL,0.0000),('01a2f884-5482-7400-b6ea-11c4427dcf58',0,'01a2f884-5480-734d-acca-527d5988ee95','01a2f884-5469-724f-99c5-4e7bcf857873',5.0000,1.0000,NULL,0.0000,NULL,NULL,NULL,0.0000),('01a2f884-54b8-71e1-9c54-2d85200c7834',0,'01a2f884-54b6-7531-9f3f-c35050081d07','01a2f884-54a0-74e1-9314-1dbd463a2237',5.0000,0.0000,NULL,0.0000,NULL,NULL,NULL,0.0000);
/*!40000 ALTER TABLE `purchase_order_lines` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `purchase_orders`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `purchase_orders` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `number` varchar(48) COLLATE utf8mb4_unicode_ci NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `supplierId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `status` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `note` text COLLATE utf8mb4_unicode_ci,
  `totalCost` decimal(30,2) NOT NULL DEFAULT '0.00',
  `lineCount` int NOT NULL DEFAULT '0',
  `nextDueDate` date DEFAULT NULL,
  `freightAmount` decimal(18,4) NOT NULL DEFAULT '0.0000',
  `paymentDays` int DEFAULT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `number` (`number`),
  KEY `warehouseId` (`warehouseId`,`status`),
  KEY `supplierId` (`supplierId`),
  KEY `purchase_orders_search` (`warehouseId`,`createdAt`,`id`,`status`,`number`,`supplierId`,`nextDueDate`,`lineCount`,`totalCost`),
  KEY `purchase_orders_changes` (`warehouseId`,`status`,`updatedAt`),
  CONSTRAINT `purchase_orders_ibfk_1` FOREIGN KEY (`warehouseId`) REFERENCES `warehouses` (`id`),
  CONSTRAINT `purchase_orders_ibfk_2` FOREIGN KEY (`supplierId`) REFERENCES `suppliers` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `purchase_orders` WRITE;
/*!40000 ALTER TABLE `purchase_orders` DISABLE KEYS */;
INSERT INTO `purchase_orders` VALUES ('01a2f884-49fc-7646-abd9-70700df8211b',3,'2027-01-09 03:35:48.988','2027-01-09 03:35:49.062','A-PO','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-48fa-74bc-97bd-78df50a38493','received',NULL,7311.90,1,NULL,0.0000,NULL),('01a2f884-5397-7581-851c-f431499a0c2a',2,'2027-01-09 03:35:51.447','2027-01-09 03:35:51.465','PO-00001','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-5388-7268-ac3b-8a5a1b4bcd5a','open',NULL,0.00,1,NULL,0.0000,NULL),('01a2f884-53cc-75f9-8c83-5ac1a1914663',3,'2027-01-09 03:35:51.500','2027-01-09 03:35:52.217','PO-00002','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-53ba-724d-a587-c3d6a1fd45bf','received',NULL,0.00,1,NULL,0.0000,NULL),('01a2f884-541f-76b1-ad44-2dc1c80ae123',2,'2027-01-09 03:35:51.583','2027-01-09 03:35:51.593','PO-00003','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-540f-72bc-b5bb-b4b106a7a9bb','open',NULL,0.00,1,NULL,0.0000,NULL),('01a2f884-5454-707a-b239-b734290e372c',3,'2027-01-09 03:35:51.636','2027-01-09 03:35:52.116','PO-00004','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-5441-75a3-8e15-f4152272b87c','partial',NULL,0.00,1,NULL,0.0000,NULL),('01a2f884-5482-7400-b6ea-11c4427dcf58',3,'2027-01-09 03:35:51.682','2027-01-09 03:35:52.093','PO-00005','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-5474-73cc-b9ad-2978e42347e4','partial',NULL,0.00,1,NULL,0.0000,NULL),('01a2f884-54b8-71e1-9c54-2d85200c7834',2,'2027-01-09 03:35:51.736','2027-01-09 03:35:51.745','PO-00006','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-54ad-727d-aa69-56bf1b53d497','open',NULL,0.00,1,NULL,0.0000,NULL);
/*!40000 ALTER TABLE `purchase_orders` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `quote_lines`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `quote_lines` (
  `quoteId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `position` int NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `qty` decimal(18,4) NOT NULL,
  `unitPrice` decimal(18,4) NOT NULL,
  `packName` varchar(40) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `packQty` decimal(18,4) DEFAULT NULL,
  `packPrice` decimal(18,4) DEFAULT NULL,
  `grossPrice` decimal(18,4) DEFAULT NULL,
  `lineDiscountPct` decimal(18,4) DEFAULT NULL,
  `isService` tinyint(1) NOT NULL DEFAULT '0',
  `taxCodeId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  PRIMARY KEY (`quoteId`,`position`),
  UNIQUE KEY `id` (`id`),
  KEY `itemId` (`itemId`),
  CONSTRAINT `quote_lines_ibfk_1` FOREIGN KEY (`quoteId`) REFERENCES `quotes` (`id`) ON DELETE CASCADE,
  CONSTRAINT `quote_lines_ibfk_2` FOREIGN KEY (`itemId`) REFERENCES `items` (`id`),
  CONSTRAINT `quote_lines_chk_1` CHECK ((`qty` > 0)),
  CONSTRAINT `quote_lines_chk_2` CHECK ((`unitPrice` >= 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `quote_lines` WRITE;
/*!40000 ALTER TABLE `quote_lines` DISABLE KEYS */;
INSERT INTO `quote_lines` VALUES ('01a2f884-4e37-7185-9f58-c13d3bd74127',0,'01a2f884-4e32-727d-98b7-26e4f1e43328','01a2f884-46ce-72cd-bff1-0cbb14f202e6',1.0000,862.4300,NULL,NULL,NULL,NULL,NULL,0,NULL);
/*!40000 ALTER TABLE `quote_lines` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `quote_revisions`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `quote_revisions` (
  `quoteId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `revision` int NOT NULL,
  `content` mediumtext COLLATE utf8mb4_unicode_ci NOT NULL,
  `changes` mediumtext COLLATE utf8mb4_unicode_ci NOT NULL,
  `userName` varchar(255) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `createdAt` datetime(3) NOT NULL,
  PRIMARY KEY (`quoteId`,`revision`),
  CONSTRAINT `quote_revisions_ibfk_1` FOREIGN KEY (`quoteId`) REFERENCES `quotes` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `quote_revisions` WRITE;
/*!40000 ALTER TABLE `quote_revisions` DISABLE KEYS */;
INSERT INTO `quote_revisions` VALUES ('01a2f884-4e37-7185-9f58-c13d3bd74127',1,'{\"customerId\":\"01a2f884-48e2-726f-ad4a-7ee2af619feb\",\"customerName\":\"Confidential Ltd\",\"shipTo\":null,\"discountPct\":0,\"paymentDays\":null,\"taxCodeId\":null,\"taxRates\":[],\"total\":862.43,\"lines\":[{\"itemId\":\"01a2f884-46ce-72cd-bff1-0cbb14f202e6\",\"qty\":1,\"unitPrice\":862.43,\"id\":\"01a2f884-4e32-727d-98b7-26e4f1e43328\",\"isService\":false,\"packName\":null,\"packQty\":null,\"grossPrice\":null,\"packPrice\":null,\"lineDiscountPct\":null,\"sku\":\"PART\",\"itemName\":\"Part\",\"uom\":\"EA\",\"taxCodeId\":null}]}','[]','Sam Okafor','2027-01-09 03:35:50.071');
/*!40000 ALTER TABLE `quote_revisions` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `quotes`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `quotes` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `number` varchar(48) COLLATE utf8mb4_unicode_ci NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `customerId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `opportunityId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `salesOrderId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `revision` int NOT NULL,
  `status` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `customerReference` varchar(128) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `validUntil` date DEFAULT NULL,
  `shipTo` mediumtext COLLATE utf8mb4_unicode_ci,
  `discountPct` decimal(18,4) NOT NULL,
  `total` decimal(18,4) NOT NULL,
  `note` text COLLATE utf8mb4_unicode_ci,
  `freightAmount` decimal(18,4) NOT NULL DEFAULT '0.0000',
  `paymentDays` int DEFAULT NULL,
  `taxCodeId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `taxRates` mediumtext COLLATE utf8mb4_unicode_ci,
  PRIMARY KEY (`id`),
  UNIQUE KEY `number` (`number`),
  UNIQUE KEY `salesOrderId` (`salesOrderId`),
  KEY `warehouseId` (`warehouseId`,`status`,`createdAt`),
  KEY `customerId` (`customerId`),
  KEY `opportunityId` (`opportunityId`),
  KEY `quotes_pipeline` (`warehouseId`,`status`,`total`),
  KEY `quotes_search` (`warehouseId`,`createdAt`,`id`,`status`,`number`,`customerId`,`customerReference`,`opportunityId`,`validUntil`,`revision`,`total`),
  CONSTRAINT `quotes_ibfk_1` FOREIGN KEY (`warehouseId`) REFERENCES `warehouses` (`id`),
  CONSTRAINT `quotes_ibfk_2` FOREIGN KEY (`customerId`) REFERENCES `customers` (`id`),
  CONSTRAINT `quotes_ibfk_3` FOREIGN KEY (`opportunityId`) REFERENCES `opportunities` (`id`),
  CONSTRAINT `quotes_ibfk_4` FOREIGN KEY (`salesOrderId`) REFERENCES `sales_orders` (`id`),
  CONSTRAINT `quotes_chk_1` CHECK ((`discountPct` between 0 and 100))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `quotes` WRITE;
/*!40000 ALTER TABLE `quotes` DISABLE KEYS */;
INSERT INTO `quotes` VALUES ('01a2f884-4e37-7185-9f58-c13d3bd74127',1,'2027-01-09 03:35:50.071','2027-01-09 03:35:50.071','Q-00001','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-48e2-726f-ad4a-7ee2af619feb','01a2f884-4e1f-7096-ac81-05a5588a6948',NULL,1,'draft',NULL,NULL,NULL,0.0000,862.4300,NULL,0.0000,NULL,NULL,NULL);
/*!40000 ALTER TABLE `quotes` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `rate_limits`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `rate_limits` (
  `keyHash` char(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `expiresAt` datetime(3) NOT NULL,
  `requestCount` int NOT NULL,
  PRIMARY KEY (`keyHash`,`expiresAt`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `rate_limits` WRITE;
/*!40000 ALTER TABLE `rate_limits` DISABLE KEYS */;
/*!40000 ALTER TABLE `rate_limits` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `record_creations`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `record_creations` (
  `id` bigint NOT NULL AUTO_INCREMENT,
  `collection` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `recordIds` mediumtext CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `userName` varchar(255) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `createdAt` datetime(3) NOT NULL,
  PRIMARY KEY (`id`),
  KEY `createdAt` (`createdAt`)
) ENGINE=InnoDB AUTO_INCREMENT=3 DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `record_creations` WRITE;
/*!40000 ALTER TABLE `record_creations` DISABLE KEYS */;
INSERT INTO `record_creations` VALUES (1,'bins','[\"01a2f884-45f0-77d3-b519-96f1b5c5d274\",\"01a2f884-45f0-77d3-b519-9a95fcf0e9eb\",\"01a2f884-45f0-77d3-b519-9f24170b3d95\",\"01a2f884-45f0-77d3-b519-a0d5ea9fe71b\"]',NULL,'2027-01-09 03:35:47.952'),(2,'bins','[\"01a2f884-4e4a-7638-ac2a-3fb16951f720\",\"01a2f884-4e4a-7638-ac2a-41c5b44b8922\",\"01a2f884-4e4a-7638-ac2a-47b8ed35aad0\",\"01a2f884-4e4a-7638-ac2a-4a22cc823c7f\"]','Maren Holt','2027-01-09 03:35:50.090');
/*!40000 ALTER TABLE `record_creations` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `record_history`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `record_history` (
  `id` bigint NOT NULL AUTO_INCREMENT,
  `collection` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `recordId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `action` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `changes` mediumtext COLLATE utf8mb4_unicode_ci NOT NULL,
  `userName` varchar(255) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `createdAt` datetime(3) NOT NULL,
  `editId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  PRIMARY KEY (`id`),
  KEY `recordId` (`recordId`)
) ENGINE=InnoDB AUTO_INCREMENT=102 DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `record_history` WRITE;
/*!40000 ALTER TABLE `record_history` DISABLE KEYS */;
INSERT INTO `record_history` VALUES (1,'companies','01a2f884-45dd-750c-89e4-d20bf6159a95',1,'created','[]',NULL,'2027-01-09 03:35:47.932',NULL),(2,'warehouses','01a2f884-45ef-71af-9402-7fa6fb4ba58f',1,'created','[]',NULL,'2027-01-09 03:35:47.951',NULL),(3,'users','01a2f884-4606-711a-9d60-151d600de83b',1,'created','[]',NULL,'2027-01-09 03:35:47.974',NULL),(4,'items','01a2f884-46ce-72cd-bff1-0cbb14f202e6',1,'created','[]','Maren Holt','2027-01-09 03:35:48.174',NULL),(5,'items','01a2f884-46ce-72cd-bff1-0cbb14f202e6',2,'updated','[{\"field\":\"unitCost\",\"oldValue\":0,\"newValue\":731.19},{\"field\":\"unitPrice\",\"oldValue\":0,\"newValue\":862.43}]','Maren Holt','2027-01-09 03:35:48.282',NULL),(6,'items','01a2f884-475c-731b-b0f7-ac8cbfd1844f',1,'created','[]','Maren Holt','2027-01-09 03:35:48.316',NULL),(7,'webhooks','01a2f884-477a-76c0-8728-b40302125163',1,'created','[]','Maren Holt','2027-01-09 03:35:48.346',NULL),(8,'items','01a2f884-46ce-72cd-bff1-0cbb14f202e6',3,'updated','[{\"field\":\"photoUpdatedAt\",\"oldValue\":null,\"newValue\":\"2027-01-09T03:35:48.426Z\"}]','Maren Holt','2027-01-09 03:35:48.426',NULL),(9,'items','01a2f884-4840-705b-9dfd-143a193bef25',1,'created','[]','Maren Holt','2027-01-09 03:35:48.544',NULL),(10,'items','01a2f884-4867-75cd-8598-4a6d4151c6f5',1,'created','[]','Maren Holt','2027-01-09 03:35:48.583',NULL),(11,'bomRevisions','01a2f884-489a-755f-9b18-a8da49a4ada4',1,'created','[]','Maren Holt','2027-01-09 03:35:48.634',NULL),(12,'bomRevisions','01a2f884-489a-755f-9b18-a8da49a4ada4',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"released\"},{\"field\":\"releasedAt\",\"oldValue\":null,\"newValue\":\"2027-01-09T03:35:48.680Z\"}]','Maren Holt','2027-01-09 03:35:48.680',NULL),(13,'items','01a2f884-475c-731b-b0f7-ac8cbfd1844f',2,'updated','[{\"field\":\"currentRevision\",\"oldValue\":0,\"newValue\":1}]','Maren Holt','2027-01-09 03:35:48.681',NULL),(14,'customers','01a2f884-48e2-726f-ad4a-7ee2af619feb',1,'created','[]','Maren Holt','2027-01-09 03:35:48.706',NULL),(15,'customers','01a2f884-48e2-726f-ad4a-7ee2af619feb',2,'updated','[{\"field\":\"email\",\"oldValue\":null,\"newValue\":\"buyer@customer.test\"}]','Maren Holt','2027-01-09 03:35:48.722',NULL),(16,'suppliers','01a2f884-48fa-74bc-97bd-78df50a38493',1,'created','[]','Maren Holt','2027-01-09 03:35:48.730',NULL),(17,'suppliers','01a2f884-48fa-74bc-97bd-78df50a38493',2,'updated','[{\"field\":\"email\",\"oldValue\":null,\"newValue\":\"seller@supplier.test\"}]','Maren Holt','2027-01-09 03:35:48.753',NULL),(18,'taxCodes','01a2f884-4925-74be-ac4a-4dda821a9697',1,'created','[]','Maren Holt','2027-01-09 03:35:48.773',NULL),(19,'priceLists','01a2f884-4947-7490-9969-c22781de656a',1,'created','[]','Maren Holt','2027-01-09 03:35:48.807',NULL),(20,'users','01a2f884-495f-7655-bb38-2a0f792dd645',1,'created','[]','Maren Holt','2027-01-09 03:35:48.831',NULL),(21,'users','01a2f884-496f-711c-9e4b-f1962d372b57',1,'created','[]','Maren Holt','2027-01-09 03:35:48.847',NULL),(22,'webhooks','01a2f884-477a-76c0-8728-b40302125163',2,'updated','[{\"field\":\"active\",\"oldValue\":true,\"newValue\":false}]','Maren Holt','2027-01-09 03:35:48.859',NULL),(23,'users','01a2f884-49a3-76e4-8d35-9805b8dd790d',1,'created','[]','Maren Holt','2027-01-09 03:35:48.899',NULL),(24,'users','01a2f884-49b9-7218-b7de-48e7155ea772',1,'created','[]','Maren Holt','2027-01-09 03:35:48.920',NULL),(25,'bins','01a2f884-49cc-70d4-83f7-3b86bf3a1316',1,'created','[]','Maren Holt','2027-01-09 03:35:48.940',NULL),(26,'bins','01a2f884-49e3-72fb-afe5-d6cc7c7cc9f6',1,'created','[]','Maren Holt','2027-01-09 03:35:48.963',NULL),(27,'purchaseOrders','01a2f884-49fc-7646-abd9-70700df8211b',1,'created','[]','Maren Holt','2027-01-09 03:35:48.988',NULL),(28,'purchaseOrders','01a2f884-49fc-7646-abd9-70700df8211b',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"open\"}]','Maren Holt','2027-01-09 03:35:49.009',NULL),(29,'purchaseOrders','01a2f884-49fc-7646-abd9-70700df8211b',3,'updated','[{\"field\":\"status\",\"oldValue\":\"open\",\"newValue\":\"received\"},{\"line\":\"PART\",\"field\":\"qtyReceived\",\"oldValue\":0,\"newValue\":10}]','Maren Holt','2027-01-09 03:35:49.062',NULL),(30,'stockExceptions','131c87fe-b37e-5488-9dc1-16aaac477819',1,'created','[]','Maren Holt','2027-01-09 03:35:49.079',NULL),(31,'stockExceptions','0c92dcb0-7074-55df-8835-344c9c4dcd0b',1,'created','[]','Oscar Reyes','2027-01-09 03:35:49.108',NULL),(32,'stockExceptions','18dc05c9-0d15-5b48-aad9-c31d4fb11c45',1,'created','[]','Maren Holt','2027-01-09 03:35:49.127',NULL),(33,'salesOrders','01a2f884-4a93-752b-b8ff-02cd9fd350c4',1,'created','[]','Maren Holt','2027-01-09 03:35:49.139',NULL),(34,'salesOrders','01a2f884-4a93-752b-b8ff-02cd9fd350c4',2,'updated','[{\"field\":\"status\",\"oldValue\":\"open\",\"newValue\":\"packing\"},{\"field\":\"pickerName\",\"oldValue\":null,\"newValue\":\"Maren Holt\"},{\"line\":\"PART\",\"field\":\"qtyPicked\",\"oldValue\":0,\"newValue\":1}]','Maren Holt','2027-01-09 03:35:49.198',NULL),(35,'salesOrders','01a2f884-4a93-752b-b8ff-02cd9fd350c4',3,'updated','[{\"field\":\"status\",\"oldValue\":\"packing\",\"newValue\":\"packed\"}]','Maren Holt','2027-01-09 03:35:49.219',NULL),(36,'salesOrders','01a2f884-4aec-7298-96e5-a1dbdcdd30fc',1,'created','[]','Maren Holt','2027-01-09 03:35:49.228',NULL),(37,'salesOrders','01a2f884-4b00-774f-8c26-5d68439edc14',1,'created','[]','Maren Holt','2027-01-09 03:35:49.248',NULL),(38,'salesOrders','01a2f884-4b00-774f-8c26-5d68439edc14',2,'updated','[{\"field\":\"status\",\"oldValue\":\"open\",\"newValue\":\"shipped\"},{\"field\":\"shippedAt\",\"oldValue\":null,\"newValue\":\"2027-01-09T03:35:49.278Z\"},{\"line\":\"ITEM-002\",\"field\":\"qtyPicked\",\"oldValue\":0,\"newValue\":10}]','Maren Holt','2027-01-09 03:35:49.278',NULL),(39,'invoices','01a2f884-4b2a-7535-8486-f6ac5db6832b',1,'created','[]','Maren Holt','2027-01-09 03:35:49.290',NULL),(40,'workOrders','01a2f884-4b67-738e-bef3-4bc041a06d11',1,'created','[]','Maren Holt','2027-01-09 03:35:49.351',NULL),(41,'workOrders','01a2f884-4b67-738e-bef3-4bc041a06d11',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"released\"},{\"field\":\"revision\",\"oldValue\":null,\"newValue\":1},{\"line\":\"PART\",\"field\":\"qtyPer\",\"oldValue\":null,\"newValue\":1},{\"line\":\"PART\",\"field\":\"qtyRequired\",\"oldValue\":null,\"newValue\":10}]','Maren Holt','2027-01-09 03:35:49.379',NULL),(42,'workOrders','01a2f884-4b67-738e-bef3-4bc041a06d11',3,'updated','[{\"field\":\"status\",\"oldValue\":\"released\",\"newValue\":\"in_progress\"},{\"field\":\"issuedCost\",\"oldValue\":0,\"newValue\":731.19},{\"line\":\"PART\",\"field\":\"qtyIssued\",\"oldValue\":0,\"newValue\":1}]','Maren Holt','2027-01-09 03:35:49.406',NULL),(43,'pickBatches','01a2f884-4e0f-775e-904f-20c60f28d234',1,'created','[]','Maren Holt','2027-01-09 03:35:50.031',NULL),(44,'opportunities','01a2f884-4e1f-7096-ac81-05a5588a6948',1,'created','[]','Sam Okafor','2027-01-09 03:35:50.047',NULL),(45,'quotes','01a2f884-4e37-7185-9f58-c13d3bd74127',1,'created','[]','Sam Okafor','2027-01-09 03:35:50.071',NULL),(46,'warehouses','01a2f884-4e49-713b-b3bb-7cdf40b01c55',1,'created','[]','Maren Holt','2027-01-09 03:35:50.089',NULL),(47,'transferOrders','01a2f884-4e69-7515-b55e-d5853714cdd8',1,'created','[]','Maren Holt','2027-01-09 03:35:50.121',NULL),(48,'transferOrders','01a2f884-4e9f-72a6-ba35-8b26499b1f60',1,'created','[]','Maren Holt','2027-01-09 03:35:50.175',NULL),(49,'salesOrders','01a2f884-4f06-7039-9dd4-596b72f7335d',1,'created','[]','Maren Holt','2027-01-09 03:35:50.278',NULL),(50,'salesOrders','01a2f884-4f06-7039-9dd4-596b72f7335d',2,'updated','[{\"field\":\"status\",\"oldValue\":\"open\",\"newValue\":\"packing\"},{\"field\":\"pickerName\",\"oldValue\":null,\"newValue\":\"Maren Holt\"},{\"line\":\"ITEM-003\",\"field\":\"qtyPicked\",\"oldValue\":0,\"newValue\":1}]','Maren Holt','2027-01-09 03:35:50.351',NULL),(51,'salesOrders','01a2f884-4f06-7039-9dd4-596b72f7335d',3,'updated','[{\"field\":\"status\",\"oldValue\":\"packing\",\"newValue\":\"packed\"}]','Maren Holt','2027-01-09 03:35:50.418',NULL),(52,'invoices','01a2f884-4fe1-7082-9b15-049b5946727d',1,'created','[]','Maren Holt','2027-01-09 03:35:50.497',NULL),(53,'salesOrders','01a2f884-4f06-7039-9dd4-596b72f7335d',4,'updated','[{\"field\":\"status\",\"oldValue\":\"packed\",\"newValue\":\"shipped\"},{\"field\":\"carrier\",\"oldValue\":null,\"newValue\":\"UPS\"},{\"field\":\"trackingNo\",\"oldValue\":null,\"newValue\":\"1Z-004\"},{\"field\":\"shippedAt\",\"oldValue\":null,\"newValue\":\"2027-01-09T03:35:50.470Z\"}]','Maren Holt','2027-01-09 03:35:50.498',NULL),(54,'warrantyClaims','01a2f884-5031-77ca-a77f-0a64d8eefdf8',1,'created','[]','Maren Holt','2027-01-09 03:35:50.577',NULL),(55,'pickFaces','01a2f884-506b-7657-a463-da11968d2a77',1,'created','[]','Maren Holt','2027-01-09 03:35:50.635',NULL),(56,'rentalUnits','01a2f884-5102-7218-82a4-9baf58e6e050',1,'created','[]','Maren Holt','2027-01-09 03:35:50.786',NULL),(57,'rentalCheckouts','01a2f884-5115-71f1-a338-3b43d394a727',1,'created','[]','Maren Holt','2027-01-09 03:35:50.827',NULL),(58,'rentalUnits','01a2f884-5102-7218-82a4-9baf58e6e050',2,'updated','[{\"field\":\"state\",\"oldValue\":\"available\",\"newValue\":\"rented\"},{\"field\":\"rentalType\",\"oldValue\":null,\"newValue\":\"rental\"},{\"field\":\"dueDate\",\"oldValue\":null,\"newValue\":\"2999-01-01\"},{\"field\":\"customerName\",\"oldValue\":null,\"newValue\":\"Confidential Ltd\"}]','Maren Holt','2027-01-09 03:35:50.828',NULL),(59,'rentalBookings','01a2f884-5165-7019-83ad-94f49a2951ef',1,'created','[]','Maren Holt','2027-01-09 03:35:50.885',NULL),(60,'subscriptions','01a2f884-51b5-7302-b5de-8dd363528727',1,'created','[]','Maren Holt','2027-01-09 03:35:50.965',NULL),(61,'accountingExports','01a2f884-51cd-777b-9ba1-9c4c3dd29536',1,'created','[]','Maren Holt','2027-01-09 03:35:51.013',NULL),(62,'countProgrammes','01a2f884-5202-7743-9377-65891b3f44ea',1,'created','[]','Maren Holt','2027-01-09 03:35:51.042',NULL),(63,'deviceEnrolments','01a2f884-521b-71d9-b64e-534089b85dc2',1,'created','[]','Maren Holt','2027-01-09 03:35:51.067',NULL),(64,'items','01a2f884-5256-74c6-907f-ed39df131932',1,'created','[]','Maren Holt','2027-01-09 03:35:51.126',NULL),(65,'customers','01a2f884-527f-705f-84cc-907e9fb06eb5',1,'created','[]','Maren Holt','2027-01-09 03:35:51.166',NULL),(66,'salesOrders','01a2f884-5287-7234-a389-18633790548f',1,'created','[]','Maren Holt','2027-01-09 03:35:51.175',NULL),(67,'salesOrders','01a2f884-5287-7234-a389-18633790548f',2,'updated','[{\"field\":\"status\",\"oldValue\":\"open\",\"newValue\":\"packing\"},{\"field\":\"pickerName\",\"oldValue\":null,\"newValue\":\"Maren Holt\"},{\"line\":\"ITEM-004\",\"field\":\"qtyPicked\",\"oldValue\":0,\"newValue\":1},{\"line\":\"ITEM-004\",\"field\":\"shortReason\",\"oldValue\":null,\"newValue\":\"Not enough in stock\"}]','Maren Holt','2027-01-09 03:35:51.214',NULL),(68,'salesOrders','01a2f884-5287-7234-a389-18633790548f',3,'updated','[{\"field\":\"status\",\"oldValue\":\"packing\",\"newValue\":\"packed\"}]','Maren Holt','2027-01-09 03:35:51.241',NULL),(69,'invoices','01a2f884-5300-7189-9c03-d154ac86b273',1,'created','[]','Maren Holt','2027-01-09 03:35:51.296',NULL),(70,'salesOrders','01a2f884-5287-7234-a389-18633790548f',4,'updated','[{\"field\":\"status\",\"oldValue\":\"packed\",\"newValue\":\"shipped\"},{\"field\":\"carrier\",\"oldValue\":null,\"newValue\":\"UPS\"},{\"field\":\"trackingNo\",\"oldValue\":null,\"newValue\":\"1Z-006\"},{\"field\":\"shippedAt\",\"oldValue\":null,\"newValue\":\"2027-01-09T03:35:51.269Z\"}]','Maren Holt','2027-01-09 03:35:51.296',NULL),(71,'salesOrders','997eea81-89e1-50b8-9475-adbd2dabe798',1,'created','[]','Maren Holt','2027-01-09 03:35:51.296',NULL),(72,'invoices','01a2f884-5346-726f-9de2-3b7b03adcf2b',1,'created','[]','Maren Holt','2027-01-09 03:35:51.366',NULL),(73,'salesOrders','01a2f884-5287-7234-a389-18633790548f',5,'updated','[]','Maren Holt','2027-01-09 03:35:51.367',NULL),(74,'items','01a2f884-5377-7065-9571-ea8c49fbf8ce',1,'created','[]','Maren Holt','2027-01-09 03:35:51.415',NULL),(75,'suppliers','01a2f884-5388-7268-ac3b-8a5a1b4bcd5a',1,'created','[]','Maren Holt','2027-01-09 03:35:51.432',NULL),(76,'purchaseOrders','01a2f884-5397-7581-851c-f431499a0c2a',1,'created','[]','Maren Holt','2027-01-09 03:35:51.447',NULL),(77,'purchaseOrders','01a2f884-5397-7581-851c-f431499a0c2a',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"open\"}]','Maren Holt','2027-01-09 03:35:51.465',NULL),(78,'items','01a2f884-53b2-76a7-accf-e4844fb4ece1',1,'created','[]','Maren Holt','2027-01-09 03:35:51.474',NULL),(79,'suppliers','01a2f884-53ba-724d-a587-c3d6a1fd45bf',1,'created','[]','Maren Holt','2027-01-09 03:35:51.482',NULL),(80,'purchaseOrders','01a2f884-53cc-75f9-8c83-5ac1a1914663',1,'created','[]','Maren Holt','2027-01-09 03:35:51.500',NULL),(81,'purchaseOrders','01a2f884-53cc-75f9-8c83-5ac1a1914663',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"open\"}]','Maren Holt','2027-01-09 03:35:51.513',NULL),(82,'items','01a2f884-53f0-71ef-b142-4dddf9560e01',1,'created','[]','Maren Holt','2027-01-09 03:35:51.536',NULL),(83,'suppliers','01a2f884-540f-72bc-b5bb-b4b106a7a9bb',1,'created','[]','Maren Holt','2027-01-09 03:35:51.567',NULL),(84,'purchaseOrders','01a2f884-541f-76b1-ad44-2dc1c80ae123',1,'created','[]','Maren Holt','2027-01-09 03:35:51.583',NULL),(85,'purchaseOrders','01a2f884-541f-76b1-ad44-2dc1c80ae123',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"open\"}]','Maren Holt','2027-01-09 03:35:51.593',NULL),(86,'items','01a2f884-5434-76c3-ae58-c021ee156902',1,'created','[]','Maren Holt','2027-01-09 03:35:51.604',NULL),(87,'suppliers','01a2f884-5441-75a3-8e15-f4152272b87c',1,'created','[]','Maren Holt','2027-01-09 03:35:51.617',NULL),(88,'purchaseOrders','01a2f884-5454-707a-b239-b734290e372c',1,'created','[]','Maren Holt','2027-01-09 03:35:51.636',NULL),(89,'purchaseOrders','01a2f884-5454-707a-b239-b734290e372c',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"open\"}]','Maren Holt','2027-01-09 03:35:51.645',NULL),(90,'items','01a2f884-5469-724f-99c5-4e7bcf857873',1,'created','[]','Maren Holt','2027-01-09 03:35:51.657',NULL),(91,'suppliers','01a2f884-5474-73cc-b9ad-2978e42347e4',1,'created','[]','Maren Holt','2027-01-09 03:35:51.668',NULL),(92,'purchaseOrders','01a2f884-5482-7400-b6ea-11c4427dcf58',1,'created','[]','Maren Holt','2027-01-09 03:35:51.682',NULL),(93,'purchaseOrders','01a2f884-5482-7400-b6ea-11c4427dcf58',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"open\"}]','Maren Holt','2027-01-09 03:35:51.697',NULL),(94,'items','01a2f884-54a0-74e1-9314-1dbd463a2237',1,'created','[]','Maren Holt','2027-01-09 03:35:51.712',NULL),(95,'suppliers','01a2f884-54ad-727d-aa69-56bf1b53d497',1,'created','[]','Maren Holt','2027-01-09 03:35:51.725',NULL),(96,'purchaseOrders','01a2f884-54b8-71e1-9c54-2d85200c7834',1,'created','[]','Maren Holt','2027-01-09 03:35:51.736',NULL),(97,'purchaseOrders','01a2f884-54b8-71e1-9c54-2d85200c7834',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"open\"}]','Maren Holt','2027-01-09 03:35:51.745',NULL),(98,'purchaseOrders','01a2f884-5482-7400-b6ea-11c4427dcf58',3,'updated','[{\"field\":\"status\",\"oldValue\":\"open\",\"newValue\":\"partial\"},{\"line\":\"discarded\",\"field\":\"qtyReceived\",\"oldValue\":0,\"newValue\":1}]','Maren Holt','2027-01-09 03:35:52.093',NULL),(99,'purchaseOrders','01a2f884-5454-707a-b239-b734290e372c',3,'updated','[{\"field\":\"status\",\"oldValue\":\"open\",\"newValue\":\"partial\"},{\"line\":\"rejected\",\"field\":\"qtyReceived\",\"oldValue\":0,\"newValue\":1}]','Maren Holt','2027-01-09 03:35:52.116',NULL),(100,'stockExceptions','fabdbe80-12f9-5ecb-b2c3-5a353c46cd81',1,'created','[]','Oscar Reyes','2027-01-09 03:35:52.217',NULL),(101,'purchaseOrders','01a2f884-53cc-75f9-8c83-5ac1a1914663',3,'updated','[{\"field\":\"status\",\"oldValue\":\"open\",\"newValue\":\"received\"},{\"line\":\"synced\",\"field\":\"qtyReceived\",\"oldValue\":0,\"newValue\":5}]','Oscar Reyes','2027-01-09 03:35:52.217',NULL);
/*!40000 ALTER TABLE `record_history` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `rental_booking_lines`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `rental_booking_lines` (
  `bookingId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `position` int NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `qty` int NOT NULL,
  `qtyPickedUp` int NOT NULL,
  `qtyReturned` int NOT NULL,
  `dayRate` decimal(18,4) DEFAULT NULL,
  `weekRate` decimal(18,4) DEFAULT NULL,
  `monthRate` decimal(18,4) DEFAULT NULL,
  PRIMARY KEY (`bookingId`,`position`),
  UNIQUE KEY `id` (`id`),
  KEY `itemId` (`itemId`),
  CONSTRAINT `rental_booking_lines_ibfk_1` FOREIGN KEY (`bookingId`) REFERENCES `rental_bookings` (`id`) ON DELETE CASCADE,
  CONSTRAINT `rental_booking_lines_ibfk_2` FOREIGN KEY (`itemId`) REFERENCES `items` (`id`),
  CONSTRAINT `rental_booking_lines_chk_1` CHECK ((`qty` > 0)),
  CONSTRAINT `rental_booking_lines_chk_2` CHECK (((`qtyReturned` <= `qtyPickedUp`) and (`qtyPickedUp` <= `qty`)))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `rental_booking_lines` WRITE;
/*!40000 ALTER TABLE `rental_booking_lines` DISABLE KEYS */;
INSERT INTO `rental_booking_lines` VALUES ('01a2f884-5165-7019-83ad-94f49a2951ef',0,'01a2f884-514e-70b3-8105-c871ffaf7a4d','01a2f884-4867-75cd-8598-4a6d4151c6f5',1,0,0,NULL,NULL,NULL);
/*!40000 ALTER TABLE `rental_booking_lines` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `rental_bookings`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `rental_bookings` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `number` varchar(48) COLLATE utf8mb4_unicode_ci NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `customerId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `status` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `isCancelled` tinyint(1) NOT NULL,
  `startDate` date NOT NULL,
  `endDate` date NOT NULL,
  `depositAmount` decimal(18,4) DEFAULT NULL,
  `note` text COLLATE utf8mb4_unicode_ci,
  `total` decimal(18,4) NOT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `number` (`number`),
  KEY `warehouseId` (`warehouseId`,`createdAt`,`id`,`number`,`customerId`),
  KEY `warehouseId_2` (`warehouseId`,`startDate`,`id`,`status`,`endDate`,`total`),
  KEY `customerId` (`customerId`),
  CONSTRAINT `rental_bookings_ibfk_1` FOREIGN KEY (`warehouseId`) REFERENCES `warehouses` (`id`),
  CONSTRAINT `rental_bookings_ibfk_2` FOREIGN KEY (`customerId`) REFERENCES `customers` (`id`),
  CONSTRAINT `rental_bookings_chk_1` CHECK ((`startDate` <= `endDate`))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `rental_bookings` WRITE;
/*!40000 ALTER TABLE `rental_bookings` DISABLE KEYS */;
INSERT INTO `rental_bookings` VALUES ('01a2f884-5165-7019-83ad-94f49a2951ef',1,'2027-01-09 03:35:50.885','2027-01-09 03:35:50.885','BK-00001','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-48e2-726f-ad4a-7ee2af619feb','booked',0,'2999-06-01','2999-06-02',NULL,NULL,0.0000);
/*!40000 ALTER TABLE `rental_bookings` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `rental_charges`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `rental_charges` (
  `id` bigint NOT NULL AUTO_INCREMENT,
  `rentalId` bigint NOT NULL,
  `kind` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `periodStart` date NOT NULL,
  `periodEnd` date NOT NULL,
  `amount` decimal(18,4) NOT NULL,
  `invoiceId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `invoiceLineId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `rentalId` (`rentalId`,`kind`,`periodStart`),
  CONSTRAINT `rental_charges_ibfk_1` FOREIGN KEY (`rentalId`) REFERENCES `unit_rentals` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `rental_charges` WRITE;
/*!40000 ALTER TABLE `rental_charges` DISABLE KEYS */;
/*!40000 ALTER TABLE `rental_charges` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `rental_checkouts`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `rental_checkouts` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `customerId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `rentalType` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `dueDate` date NOT NULL,
  `note` text COLLATE utf8mb4_unicode_ci,
  `units` mediumtext COLLATE utf8mb4_unicode_ci NOT NULL,
  `bookingId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `depositAmount` decimal(18,4) DEFAULT NULL,
  PRIMARY KEY (`id`),
  KEY `warehouseId` (`warehouseId`),
  KEY `customerId` (`customerId`),
  CONSTRAINT `rental_checkouts_ibfk_1` FOREIGN KEY (`warehouseId`) REFERENCES `warehouses` (`id`),
  CONSTRAINT `rental_checkouts_ibfk_2` FOREIGN KEY (`customerId`) REFERENCES `customers` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `rental_checkouts` WRITE;
/*!40000 ALTER TABLE `rental_checkouts` DISABLE KEYS */;
INSERT INTO `rental_checkouts` VALUES ('01a2f884-5115-71f1-a338-3b43d394a727',1,'2027-01-09 03:35:50.827','2027-01-09 03:35:50.827','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-48e2-726f-ad4a-7ee2af619feb','rental','2999-01-01',NULL,'[{\"itemId\":\"01a2f884-4867-75cd-8598-4a6d4151c6f5\",\"serial\":\"A-UNIT\",\"conditionNote\":null,\"warrantyEnd\":null,\"subscriptionEnd\":null}]',NULL,NULL);
/*!40000 ALTER TABLE `rental_checkouts` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `rental_units`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `rental_units` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `serial` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `state` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `checkoutId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `customerId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `rentalType` varchar(32) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `dueDate` date DEFAULT NULL,
  `returnBinId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `conditionNote` text COLLATE utf8mb4_unicode_ci,
  `warrantyEnd` date DEFAULT NULL,
  `subscriptionEnd` date DEFAULT NULL,
  `bookingId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `depositAmount` decimal(18,4) DEFAULT NULL,
  `returnDate` date DEFAULT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `itemSerial` (`itemId`,`serial`),
  KEY `itemId` (`itemId`,`serial`),
  KEY `warehouseId` (`warehouseId`,`dueDate`),
  KEY `customerId` (`customerId`),
  KEY `serialLookup` (`serial`),
  KEY `bookingId` (`bookingId`),
  CONSTRAINT `rental_units_ibfk_1` FOREIGN KEY (`itemId`) REFERENCES `items` (`id`),
  CONSTRAINT `rental_units_ibfk_2` FOREIGN KEY (`warehouseId`) REFERENCES `warehouses` (`id`),
  CONSTRAINT `rental_units_ibfk_3` FOREIGN KEY (`customerId`) REFERENCES `customers` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `rental_units` WRITE;
/*!40000 ALTER TABLE `rental_units` DISABLE KEYS */;
INSERT INTO `rental_units` VALUES ('01a2f884-5102-7218-82a4-9baf58e6e050',2,'2027-01-09 03:35:50.786','2027-01-09 03:35:50.828','01a2f884-4867-75cd-8598-4a6d4151c6f5','A-UNIT','01a2f884-45ef-71af-9402-7fa6fb4ba58f','rented','01a2f884-5115-71f1-a338-3b43d394a727','01a2f884-48e2-726f-ad4a-7ee2af619feb','rental','2999-01-01','01a2f884-49cc-70d4-83f7-3b86bf3a1316',NULL,NULL,NULL,NULL,NULL,NULL);
/*!40000 ALTER TABLE `rental_units` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `reorder_rules`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `reorder_rules` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `reorderPoint` decimal(18,4) DEFAULT NULL,
  `maxQty` decimal(18,4) DEFAULT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `warehouseId` (`warehouseId`,`itemId`),
  KEY `itemId` (`itemId`),
  CONSTRAINT `reorder_rules_ibfk_1` FOREIGN KEY (`warehouseId`) REFERENCES `warehouses` (`id`) ON DELETE CASCADE,
  CONSTRAINT `reorder_rules_ibfk_2` FOREIGN KEY (`itemId`) REFERENCES `items` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `reorder_rules` WRITE;
/*!40000 ALTER TABLE `reorder_rules` DISABLE KEYS */;
/*!40000 ALTER TABLE `reorder_rules` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `replica_cutoffs`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `replica_cutoffs` (
  `collection` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `evictedThrough` datetime(3) NOT NULL,
  PRIMARY KEY (`collection`,`warehouseId`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `replica_cutoffs` WRITE;
/*!40000 ALTER TABLE `replica_cutoffs` DISABLE KEYS */;
/*!40000 ALTER TABLE `replica_cutoffs` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `replica_pins`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `replica_pins` (
  `recordId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `pinnedAt` datetime(3) NOT NULL,
  PRIMARY KEY (`recordId`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `replica_pins` WRITE;
/*!40000 ALTER TABLE `replica_pins` DISABLE KEYS */;
/*!40000 ALTER TABLE `replica_pins` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `resent_txns`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `resent_txns` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `state` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `claims` mediumtext COLLATE utf8mb4_unicode_ci NOT NULL,
  `postedAt` datetime(3) NOT NULL,
  `postingIndex` int NOT NULL,
  `refId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `replacementRefId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `receivedAt` datetime(3) NOT NULL,
  PRIMARY KEY (`id`),
  KEY `state` (`state`,`postedAt`,`postingIndex`),
  KEY `refId` (`refId`,`replacementRefId`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `resent_txns` WRITE;
/*!40000 ALTER TABLE `resent_txns` DISABLE KEYS */;
/*!40000 ALTER TABLE `resent_txns` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `reservations`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `reservations` (
  `refId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `refType` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `refNumber` varchar(48) COLLATE utf8mb4_unicode_ci NOT NULL,
  `sortKey` varchar(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `qtyNeeded` decimal(18,4) NOT NULL,
  `qty` decimal(18,4) NOT NULL,
  `qtyWithdrawn` decimal(18,4) NOT NULL,
  PRIMARY KEY (`refId`,`itemId`),
  KEY `reservations_queue` (`itemId`,`warehouseId`,`sortKey`,`qty`,`qtyNeeded`),
  CONSTRAINT `reservations_chk_1` CHECK ((`qty` between 0 and `qtyNeeded`))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `reservations` WRITE;
/*!40000 ALTER TABLE `reservations` DISABLE KEYS */;
INSERT INTO `reservations` VALUES ('01a2f884-4aec-7298-96e5-a1dbdcdd30fc','01a2f884-46ce-72cd-bff1-0cbb14f202e6','01a2f884-45ef-71af-9402-7fa6fb4ba58f','salesOrder','A-SO','12027-01-09T03:35:49.228Z01a2f884-4aec-7298-96e5-a1dbdcdd30fc',1.0000,0.0000,1.0000),('01a2f884-4b67-738e-bef3-4bc041a06d11','01a2f884-46ce-72cd-bff1-0cbb14f202e6','01a2f884-45ef-71af-9402-7fa6fb4ba58f','workOrder','A-WO','12027-01-09T03:35:49.379Z01a2f884-4b67-738e-bef3-4bc041a06d11',9.0000,0.0000,7.0000),('01a2f884-4e69-7515-b55e-d5853714cdd8','01a2f884-46ce-72cd-bff1-0cbb14f202e6','01a2f884-45ef-71af-9402-7fa6fb4ba58f','transferOrder','A-TO','12027-01-09T03:35:50.121Z01a2f884-4e69-7515-b55e-d5853714cdd8',1.0000,0.0000,0.0000),('01a2f884-4e9f-72a6-ba35-8b26499b1f60','01a2f884-46ce-72cd-bff1-0cbb14f202e6','01a2f884-4e49-713b-b3bb-7cdf40b01c55','transferOrder','A-INBOUND','12027-01-09T03:35:50.175Z01a2f884-4e9f-72a6-ba35-8b26499b1f60',1.0000,0.0000,0.0000),('997eea81-89e1-50b8-9475-adbd2dabe798','01a2f884-5256-74c6-907f-ed39df131932','01a2f884-45ef-71af-9402-7fa6fb4ba58f','salesOrder','SO-00001-B1','12027-01-09T03:35:51.175Z01a2f884-5287-7234-a389-18633790548f',1.0000,0.0000,0.0000);
/*!40000 ALTER TABLE `reservations` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `rollup_deliveries`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `rollup_deliveries` (
  `refId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `deliveredOn` date NOT NULL,
  `deliveredQty` decimal(24,4) NOT NULL DEFAULT '0.0000',
  PRIMARY KEY (`refId`,`deliveredOn`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `rollup_deliveries` WRITE;
/*!40000 ALTER TABLE `rollup_deliveries` DISABLE KEYS */;
/*!40000 ALTER TABLE `rollup_deliveries` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `rollup_entries`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `rollup_entries` (
  `bookedOn` date NOT NULL,
  `entryId` bigint NOT NULL,
  `category` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `hasVariance` tinyint(1) NOT NULL,
  PRIMARY KEY (`bookedOn`,`entryId`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `rollup_entries` WRITE;
/*!40000 ALTER TABLE `rollup_entries` DISABLE KEYS */;
/*!40000 ALTER TABLE `rollup_entries` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `rollup_item_days`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `rollup_item_days` (
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `bookedOn` date NOT NULL,
  `location` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `itemCategory` varchar(64) COLLATE utf8mb4_unicode_ci NOT NULL,
  `qtyChange` decimal(24,4) NOT NULL DEFAULT '0.0000',
  `valueChange` decimal(24,4) NOT NULL DEFAULT '0.0000',
  `inQty` decimal(24,4) NOT NULL DEFAULT '0.0000',
  `inValue` decimal(24,4) NOT NULL DEFAULT '0.0000',
  `outQty` decimal(24,4) NOT NULL DEFAULT '0.0000',
  `outValue` decimal(24,4) NOT NULL DEFAULT '0.0000',
  `usedQty` decimal(24,4) NOT NULL DEFAULT '0.0000',
  `usedValue` decimal(24,4) NOT NULL DEFAULT '0.0000',
  PRIMARY KEY (`itemId`,`bookedOn`,`location`,`itemCategory`),
  KEY `itemCategory` (`itemCategory`,`itemId`),
  KEY `location` (`location`,`itemId`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `rollup_item_days` WRITE;
/*!40000 ALTER TABLE `rollup_item_days` DISABLE KEYS */;
/*!40000 ALTER TABLE `rollup_item_days` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `rollup_items`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `rollup_items` (
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `itemCategory` varchar(64) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `staleFrom` date DEFAULT NULL,
  `qty` decimal(24,4) NOT NULL DEFAULT '0.0000',
  `stockValue` decimal(24,4) NOT NULL DEFAULT '0.0000',
  `idleSince` date DEFAULT NULL,
  PRIMARY KEY (`itemId`),
  KEY `staleFrom` (`staleFrom`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `rollup_items` WRITE;
/*!40000 ALTER TABLE `rollup_items` DISABLE KEYS */;
/*!40000 ALTER TABLE `rollup_items` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `rollup_journal_days`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `rollup_journal_days` (
  `bookedOn` date NOT NULL,
  `category` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `valueChange` decimal(24,4) NOT NULL DEFAULT '0.0000',
  `priceVariance` decimal(24,4) NOT NULL DEFAULT '0.0000',
  `entryCount` int NOT NULL,
  `varianceCount` int NOT NULL,
  PRIMARY KEY (`bookedOn`,`category`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `rollup_journal_days` WRITE;
/*!40000 ALTER TABLE `rollup_journal_days` DISABLE KEYS */;
/*!40000 ALTER TABLE `rollup_journal_days` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `rollup_sales`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `rollup_sales` (
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `bookedOn` date NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `customerId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `orderId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `itemCategory` varchar(64) COLLATE utf8mb4_unicode_ci NOT NULL,
  `qty` decimal(24,4) NOT NULL DEFAULT '0.0000',
  `revenue` decimal(24,4) NOT NULL DEFAULT '0.0000',
  `costOfSales` decimal(24,4) NOT NULL DEFAULT '0.0000',
  PRIMARY KEY (`itemId`,`bookedOn`,`warehouseId`,`customerId`,`orderId`),
  KEY `rollup_sales_date` (`bookedOn`,`itemCategory`,`revenue`,`costOfSales`),
  KEY `rollup_sales_customer` (`customerId`,`orderId`,`itemCategory`,`revenue`,`costOfSales`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `rollup_sales` WRITE;
/*!40000 ALTER TABLE `rollup_sales` DISABLE KEYS */;
/*!40000 ALTER TABLE `rollup_sales` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `rollup_stock_days`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `rollup_stock_days` (
  `bookedOn` date NOT NULL,
  `location` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `itemCategory` varchar(64) COLLATE utf8mb4_unicode_ci NOT NULL,
  `qtyChange` decimal(24,4) NOT NULL DEFAULT '0.0000',
  `valueChange` decimal(24,4) NOT NULL DEFAULT '0.0000',
  `inQty` decimal(24,4) NOT NULL DEFAULT '0.0000',
  `inValue` decimal(24,4) NOT NULL DEFAULT '0.0000',
  `outQty` decimal(24,4) NOT NULL DEFAULT '0.0000',
  `outValue` decimal(24,4) NOT NULL DEFAULT '0.0000',
  `usedQty` decimal(24,4) NOT NULL DEFAULT '0.0000',
  `usedValue` decimal(24,4) NOT NULL DEFAULT '0.0000',
  PRIMARY KEY (`bookedOn`,`location`,`itemCategory`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `rollup_stock_days` WRITE;
/*!40000 ALTER TABLE `rollup_stock_days` DISABLE KEYS */;
/*!40000 ALTER TABLE `rollup_stock_days` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `rollup_stock_layers`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `rollup_stock_layers` (
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `arrivedOn` date NOT NULL,
  `qty` decimal(24,4) NOT NULL DEFAULT '0.0000',
  `stockValue` decimal(24,4) NOT NULL DEFAULT '0.0000',
  PRIMARY KEY (`itemId`,`arrivedOn`),
  KEY `arrivedOn` (`arrivedOn`,`stockValue`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `rollup_stock_layers` WRITE;
/*!40000 ALTER TABLE `rollup_stock_layers` DISABLE KEYS */;
/*!40000 ALTER TABLE `rollup_stock_layers` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `rollup_unread_ranges`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `rollup_unread_ranges` (
  `firstId` bigint NOT NULL,
  `lastId` bigint NOT NULL,
  `expiresAt` datetime(3) DEFAULT NULL,
  PRIMARY KEY (`firstId`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `rollup_unread_ranges` WRITE;
/*!40000 ALTER TABLE `rollup_unread_ranges` DISABLE KEYS */;
/*!40000 ALTER TABLE `rollup_unread_ranges` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `sales_order_lines`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `sales_order_lines` (
  `orderId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `position` int NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `qtyOrdered` decimal(18,4) NOT NULL,
  `qtyPicked` decimal(18,4) NOT NULL,
  `unitPrice` decimal(18,4) NOT NULL,
  `shortReason` varchar(255) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `packName` varchar(40) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `packQty` decimal(18,4) DEFAULT NULL,
  `packPrice` decimal(18,4) DEFAULT NULL,
  `grossPrice` decimal(18,4) DEFAULT NULL,
  `lineDiscountPct` decimal(18,4) DEFAULT NULL,
  `isService` tinyint(1) NOT NULL DEFAULT '0',
  `taxCodeId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  PRIMARY KEY (`orderId`,`position`),
  UNIQUE KEY `id` (`id`),
  KEY `itemId` (`itemId`),
  KEY `sales_order_lines_short` (`shortReason`(1)),
  CONSTRAINT `sales_order_lines_ibfk_1` FOREIGN KEY (`orderId`) REFERENCES `sales_orders` (`id`) ON DELETE CASCADE,
  CONSTRAINT `sales_order_lines_ibfk_2` FOREIGN KEY (`itemId`) REFERENCES `items` (`id`),
  CONSTRAINT `sales_order_lines_chk_1` CHECK ((`qtyOrdered` > 0)),
  CONSTRAINT `sales_order_lines_chk_2` CHECK ((`qtyPicked` between 0 and `qtyOrdered`))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `sales_order_lines` WRITE;
/*!40000 ALTER TABLE `sales_order_lines` DISABLE KEYS */;
INSERT INTO `sales_order_lines` VALUES ('01a2f884-4a93-752b-b8ff-02cd9fd350c4',0,'01a2f884-4a8e-70cf-94f6-bbe7e5156ea6','01a2f884-46ce-72cd-bff1-0cbb14f202e6',1.0000,1.0000,862.4300,NULL,NULL,NULL,NULL,NULL,NULL,0,NULL),('01a2f884-4aec-7298-96e5-a1dbdcdd30fc',0,'01a2f884-4aea-72dd-b59e-3e6a6af2b7f4','01a2f884-46ce-72cd-bff1-0cbb14f202e6',1.0000,0.0000,862.4300,NULL,NULL,NULL,NULL,NULL,NULL,0,NULL),('01a2f884-4b00-774f-8c26-5d68439edc14',0,'01a2f884-4afe-7583-b27c-a752cb2e28b6','01a2f884-4840-705b-9dfd-143a193bef25',10.0000,10.0000,862.4300,NULL,NULL,NULL,NULL,NULL,NULL,1,NULL),('01a2f884-4f06-7039-9dd4-596b72f7335d',0,'01a2f884-4efe-761e-81a0-02ea8730416b','01a2f884-4867-75cd-8598-4a6d4151c6f5',1.0000,1.0000,862.4300,NULL,NULL,NULL,NULL,NULL,NULL,0,NULL),('01a2f884-5287-7234-a389-18633790548f',0,'01a2f884-5285-7669-81ef-f35e178c7e35','01a2f884-5256-74c6-907f-ed39df131932',2.0000,1.0000,0.0000,'Not enough in stock',NULL,NULL,NULL,NULL,NULL,0,NULL),('997eea81-89e1-50b8-9475-adbd2dabe798',0,'10a6bce3-739c-5a83-a06b-7cd2599a8ccd','01a2f884-5256-74c6-907f-ed39df131932',1.0000,0.0000,0.0000,NULL,NULL,NULL,NULL,NULL,NULL,0,NULL);
/*!40000 ALTER TABLE `sales_order_lines` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `sales_order_picked_stock`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `sales_order_picked_stock` (
  `orderId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `position` int NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `lotOrSerial` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `fromBinId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `qty` decimal(18,4) NOT NULL,
  PRIMARY KEY (`orderId`,`position`),
  KEY `sales_order_picked_stock_lot` (`itemId`,`lotOrSerial`),
  CONSTRAINT `sales_order_picked_stock_ibfk_1` FOREIGN KEY (`orderId`) REFERENCES `sales_orders` (`id`) ON DELETE CASCADE,
  CONSTRAINT `sales_order_picked_stock_chk_1` CHECK ((`qty` > 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `sales_order_picked_stock` WRITE;
/*!40000 ALTER TABLE `sales_order_picked_stock` DISABLE KEYS */;
INSERT INTO `sales_order_picked_stock` VALUES ('01a2f884-4a93-752b-b8ff-02cd9fd350c4',0,'01a2f884-46ce-72cd-bff1-0cbb14f202e6','A-LOT','01a2f884-49cc-70d4-83f7-3b86bf3a1316',1.0000),('01a2f884-4f06-7039-9dd4-596b72f7335d',0,'01a2f884-4867-75cd-8598-4a6d4151c6f5','A-SOLD','01a2f884-49cc-70d4-83f7-3b86bf3a1316',1.0000),('01a2f884-5287-7234-a389-18633790548f',0,'01a2f884-5256-74c6-907f-ed39df131932','','01a2f884-49cc-70d4-83f7-3b86bf3a1316',1.0000);
/*!40000 ALTER TABLE `sales_order_picked_stock` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `sales_order_returns`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `sales_order_returns` (
  `orderId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `position` int NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `lotOrSerial` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `qty` decimal(18,4) NOT NULL,
  PRIMARY KEY (`orderId`,`position`),
  CONSTRAINT `sales_order_returns_ibfk_1` FOREIGN KEY (`orderId`) REFERENCES `sales_orders` (`id`) ON DELETE CASCADE,
  CONSTRAINT `sales_order_returns_chk_1` CHECK ((`qty` > 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `sales_order_returns` WRITE;
/*!40000 ALTER TABLE `sales_order_returns` DISABLE KEYS */;
INSERT INTO `sales_order_returns` VALUES ('01a2f884-5287-7234-a389-18633790548f',0,'01a2f884-5256-74c6-907f-ed39df131932','',1.0000);
/*!40000 ALTER TABLE `sales_order_returns` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `sales_orders`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `sales_orders` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `number` varchar(48) COLLATE utf8mb4_unicode_ci NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `customerId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `quoteId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `backorderOfId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `externalId` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin DEFAULT NULL,
  `status` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `customerReference` varchar(128) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `dueDate` date DEFAULT NULL,
  `shipTo` mediumtext COLLATE utf8mb4_unicode_ci,
  `discountPct` decimal(18,4) NOT NULL,
  `note` text COLLATE utf8mb4_unicode_ci,
  `pickerName` varchar(255) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `carrier` varchar(128) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `trackingNo` varchar(128) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `shippedAt` datetime(3) DEFAULT NULL,
  `total` decimal(18,4) NOT NULL DEFAULT '0.0000',
  `lineCount` int NOT NULL DEFAULT '0',
  `queueKey` varchar(64) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `isPrioritized` tinyint(1) NOT NULL DEFAULT '0',
  `isHeld` tinyint(1) NOT NULL DEFAULT '0',
  `holdReason` varchar(255) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `shipComplete` tinyint(1) NOT NULL DEFAULT '0',
  `priorValue` varchar(40) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `claimId` varchar(73) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `toteCode` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin DEFAULT NULL,
  `freightAmount` decimal(18,4) NOT NULL DEFAULT '0.0000',
  `paymentDays` int DEFAULT NULL,
  `taxCodeId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `taxRates` mediumtext COLLATE utf8mb4_unicode_ci,
  `priorTaxBases` mediumtext COLLATE utf8mb4_unicode_ci,
  PRIMARY KEY (`id`),
  UNIQUE KEY `number` (`number`),
  UNIQUE KEY `quoteId` (`quoteId`),
  UNIQUE KEY `backorderOfId` (`backorderOfId`),
  UNIQUE KEY `externalId` (`externalId`),
  KEY `warehouseId` (`warehouseId`,`status`,`dueDate`),
  KEY `shippedAt` (`shippedAt`),
  KEY `customerId` (`customerId`),
  KEY `sales_orders_invoices` (`warehouseId`,`status`,`shippedAt`,`id`,`number`,`customerId`,`customerReference`,`discountPct`),
  KEY `sales_orders_list` (`warehouseId`,`createdAt`,`id`,`status`,`number`,`customerId`,`customerReference`,`trackingNo`,`dueDate`,`shippedAt`,`total`,`lineCount`),
  KEY `sales_orders_deliveries` (`dueDate`,`warehouseId`,`status`,`backorderOfId`,`customerId`,`shippedAt`),
  KEY `sales_orders_held` (`isHeld`),
  KEY `sales_orders_prioritized` (`isPrioritized`),
  CONSTRAINT `sales_orders_ibfk_1` FOREIGN KEY (`warehouseId`) REFERENCES `warehouses` (`id`),
  CONSTRAINT `sales_orders_ibfk_2` FOREIGN KEY (`customerId`) REFERENCES `customers` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `sales_orders` WRITE;
/*!40000 ALTER TABLE `sales_orders` DISABLE KEYS */;
INSERT INTO `sales_orders` VALUES ('01a2f884-4a93-752b-b8ff-02cd9fd350c4',3,'2027-01-09 03:35:49.139','2027-01-09 03:35:49.219','A-PACKED','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-48e2-726f-ad4a-7ee2af619feb',NULL,NULL,NULL,'packed',NULL,NULL,NULL,0.0000,NULL,'Maren Holt',NULL,NULL,NULL,862.4300,1,NULL,0,0,NULL,0,NULL,NULL,NULL,0.0000,NULL,NULL,NULL,NULL),('01a2f884-4aec-7298-96e5-a1dbdcdd30fc',1,'2027-01-09 03:35:49.228','2027-01-09 03:35:49.228','A-SO','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-48e2-726f-ad4a-7ee2af619feb',NULL,NULL,'A-EXT','open',NULL,NULL,NULL,0.0000,NULL,NULL,NULL,NULL,NULL,862.4300,1,NULL,0,0,NULL,0,NULL,NULL,NULL,0.0000,NULL,NULL,NULL,NULL),('01a2f884-4b00-774f-8c26-5d68439edc14',2,'2027-01-09 03:35:49.248','2027-01-09 03:35:49.278','A-DONE','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-48e2-726f-ad4a-7ee2af619feb',NULL,NULL,NULL,'shipped',NULL,NULL,NULL,0.0000,NULL,NULL,NULL,NULL,'2027-01-09 03:35:49.278',8624.3000,1,NULL,0,0,NULL,0,NULL,NULL,NULL,1000.0000,NULL,NULL,NULL,NULL),('01a2f884-4f06-7039-9dd4-596b72f7335d',4,'2027-01-09 03:35:50.278','2027-01-09 03:35:50.498','A-CLAIMED','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-48e2-726f-ad4a-7ee2af619feb',NULL,NULL,NULL,'shipped',NULL,NULL,NULL,0.0000,NULL,'Maren Holt','UPS','1Z-004','2027-01-09 03:35:50.470',862.4300,1,NULL,0,0,NULL,0,NULL,NULL,NULL,0.0000,NULL,NULL,NULL,NULL),('01a2f884-5287-7234-a389-18633790548f',5,'2027-01-09 03:35:51.175','2027-01-09 03:35:51.367','SO-00001','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-527f-705f-84cc-907e9fb06eb5',NULL,NULL,NULL,'shipped',NULL,NULL,NULL,0.0000,NULL,'Maren Holt','UPS','1Z-006','2027-01-09 03:35:51.269',0.0000,1,NULL,0,0,NULL,0,NULL,NULL,NULL,0.0000,NULL,NULL,NULL,NULL),('997eea81-89e1-50b8-9475-adbd2dabe798',1,'2027-01-09 03:35:51.296','2027-01-09 03:35:51.296','SO-00001-B1','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-527f-705f-84cc-907e9fb06eb5',NULL,'01a2f884-5287-7234-a389-18633790548f',NULL,'open',NULL,NULL,NULL,0.0000,NULL,NULL,NULL,NULL,NULL,0.0000,1,'2027-01-09T03:35:51.175Z01a2f884-5287-7234-a389-18633790548f',0,0,NULL,0,'0',NULL,NULL,0.0000,NULL,NULL,NULL,'{}');
/*!40000 ALTER TABLE `sales_orders` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `saved_views`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `saved_views` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `userId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `screen` varchar(40) COLLATE utf8mb4_unicode_ci NOT NULL,
  `name` varchar(40) COLLATE utf8mb4_unicode_ci NOT NULL,
  `params` mediumtext COLLATE utf8mb4_unicode_ci NOT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `userId` (`userId`,`screen`,`name`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `saved_views` WRITE;
/*!40000 ALTER TABLE `saved_views` DISABLE KEYS */;
/*!40000 ALTER TABLE `saved_views` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `serial_totals`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `serial_totals` (
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `usableThrough` date NOT NULL,
  `binKind` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `qty` decimal(18,4) NOT NULL,
  PRIMARY KEY (`itemId`,`warehouseId`,`usableThrough`,`binKind`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `serial_totals` WRITE;
/*!40000 ALTER TABLE `serial_totals` DISABLE KEYS */;
INSERT INTO `serial_totals` VALUES ('01a2f884-4867-75cd-8598-4a6d4151c6f5','01a2f884-45ef-71af-9402-7fa6fb4ba58f','1000-01-01','atCustomer',1.0000),('01a2f884-4867-75cd-8598-4a6d4151c6f5','01a2f884-45ef-71af-9402-7fa6fb4ba58f','1000-01-01','storage',0.0000),('01a2f884-4867-75cd-8598-4a6d4151c6f5','01a2f884-45ef-71af-9402-7fa6fb4ba58f','9999-12-31','staging',0.0000),('01a2f884-4867-75cd-8598-4a6d4151c6f5','01a2f884-45ef-71af-9402-7fa6fb4ba58f','9999-12-31','storage',0.0000);
/*!40000 ALTER TABLE `serial_totals` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `shipment_emails`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `shipment_emails` (
  `orderId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `recipient` varchar(254) COLLATE utf8mb4_unicode_ci NOT NULL,
  `state` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `attemptCount` int NOT NULL,
  `nextAttemptAt` datetime(3) NOT NULL,
  PRIMARY KEY (`orderId`),
  KEY `state` (`state`,`nextAttemptAt`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `shipment_emails` WRITE;
/*!40000 ALTER TABLE `shipment_emails` DISABLE KEYS */;
/*!40000 ALTER TABLE `shipment_emails` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `short_item_cursors`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `short_item_cursors` (
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `sequenceNumber` bigint DEFAULT NULL,
  `today` date DEFAULT NULL,
  PRIMARY KEY (`warehouseId`),
  CONSTRAINT `short_item_cursors_ibfk_1` FOREIGN KEY (`warehouseId`) REFERENCES `warehouses` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `short_item_cursors` WRITE;
/*!40000 ALTER TABLE `short_item_cursors` DISABLE KEYS */;
/*!40000 ALTER TABLE `short_item_cursors` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `short_items`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `short_items` (
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `sortKey` varchar(384) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `sku` varchar(128) COLLATE utf8mb4_unicode_ci NOT NULL,
  `name` varchar(255) COLLATE utf8mb4_unicode_ci NOT NULL,
  `barcode` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `supplyType` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `isDraftable` tinyint(1) NOT NULL,
  `shortfall` decimal(18,4) NOT NULL DEFAULT '0.0000',
  `suggestedQty` decimal(18,4) NOT NULL DEFAULT '0.0000',
  PRIMARY KEY (`warehouseId`,`itemId`),
  KEY `warehouseId` (`warehouseId`,`sortKey`),
  CONSTRAINT `short_items_ibfk_1` FOREIGN KEY (`warehouseId`) REFERENCES `short_item_cursors` (`warehouseId`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `short_items` WRITE;
/*!40000 ALTER TABLE `short_items` DISABLE KEYS */;
/*!40000 ALTER TABLE `short_items` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `sign_in_codes`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `sign_in_codes` (
  `email` varchar(254) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `salt` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `codeHash` char(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `attemptCount` int NOT NULL,
  `expiresAt` datetime(3) NOT NULL,
  PRIMARY KEY (`email`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `sign_in_codes` WRITE;
/*!40000 ALTER TABLE `sign_in_codes` DISABLE KEYS */;
/*!40000 ALTER TABLE `sign_in_codes` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `sign_in_mail_failures`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `sign_in_mail_failures` (
  `email` varchar(254) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `reason` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `failedAt` datetime(3) NOT NULL,
  PRIMARY KEY (`email`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `sign_in_mail_failures` WRITE;
/*!40000 ALTER TABLE `sign_in_mail_failures` DISABLE KEYS */;
/*!40000 ALTER TABLE `sign_in_mail_failures` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `sold_units`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `sold_units` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `txnId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `serial` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `serialText` varchar(128) COLLATE utf8mb4_unicode_ci NOT NULL,
  `status` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `customerId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `salesOrderId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `orderLineId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `invoiceKey` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `replacedSerial` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin DEFAULT NULL,
  `shippedAt` datetime(3) NOT NULL,
  `warrantyStart` date NOT NULL,
  `warrantyMonths` int DEFAULT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `itemId` (`itemId`,`serial`,`txnId`),
  KEY `customerId` (`customerId`,`shippedAt`),
  KEY `warehouseId` (`warehouseId`,`shippedAt`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `sold_units` WRITE;
/*!40000 ALTER TABLE `sold_units` DISABLE KEYS */;
INSERT INTO `sold_units` VALUES ('01a2f884-4ff3-70bd-986e-c12739546327','01a2f884-4f9e-7527-b05f-80067bcffc6a','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-4867-75cd-8598-4a6d4151c6f5','A-SOLD','A-SOLD','withCustomer','01a2f884-48e2-726f-ad4a-7ee2af619feb','01a2f884-4f06-7039-9dd4-596b72f7335d','01a2f884-4efe-761e-81a0-02ea8730416b','salesOrder:01a2f884-4f06-7039-9dd4-596b72f7335d',NULL,'2027-01-09 03:35:50.470','2027-01-08',NULL);
/*!40000 ALTER TABLE `sold_units` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `stock_balances`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `stock_balances` (
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `lotOrSerial` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `binId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `qty` decimal(18,4) NOT NULL,
  `palletCode` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL DEFAULT '',
  PRIMARY KEY (`itemId`,`lotOrSerial`,`binId`,`palletCode`),
  KEY `binId` (`binId`),
  KEY `stock_balances_pallet` (`palletCode`),
  KEY `stock_balances_qty` (`qty`,`itemId`,`lotOrSerial`,`binId`,`palletCode`,`warehouseId`),
  KEY `stock_balances_warehouse` (`itemId`,`warehouseId`,`lotOrSerial`,`binId`,`palletCode`),
  CONSTRAINT `stock_balances_chk_1` CHECK ((`qty` > 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `stock_balances` WRITE;
/*!40000 ALTER TABLE `stock_balances` DISABLE KEYS */;
INSERT INTO `stock_balances` VALUES ('01a2f884-46ce-72cd-bff1-0cbb14f202e6','A-LOT','01a2f884-45f0-77d3-b519-9a95fcf0e9eb','01a2f884-45ef-71af-9402-7fa6fb4ba58f',1.0000,''),('01a2f884-475c-731b-b0f7-ac8cbfd1844f','A-LOT','01a2f884-49cc-70d4-83f7-3b86bf3a1316','01a2f884-45ef-71af-9402-7fa6fb4ba58f',1.0000,'A-PALLET'),('01a2f884-4867-75cd-8598-4a6d4151c6f5','A-UNIT','01a2f884-45f0-77d3-b519-a0d5ea9fe71b','01a2f884-45ef-71af-9402-7fa6fb4ba58f',1.0000,''),('01a2f884-5256-74c6-907f-ed39df131932','','01a2f884-45f0-77d3-b519-9f24170b3d95','01a2f884-45ef-71af-9402-7fa6fb4ba58f',1.0000,''),('01a2f884-5434-76c3-ae58-c021ee156902','','01a2f884-45f0-77d3-b519-96f1b5c5d274','01a2f884-45ef-71af-9402-7fa6fb4ba58f',1.0000,''),('01a2f884-5469-724f-99c5-4e7bcf857873','','01a2f884-45f0-77d3-b519-96f1b5c5d274','01a2f884-45ef-71af-9402-7fa6fb4ba58f',1.0000,''),('01a2f884-53b2-76a7-accf-e4844fb4ece1','','01a2f884-45f0-77d3-b519-96f1b5c5d274','01a2f884-45ef-71af-9402-7fa6fb4ba58f',5.0000,''),('01a2f884-46ce-72cd-bff1-0cbb14f202e6','A-LOT','01a2f884-49cc-70d4-83f7-3b86bf3a1316','01a2f884-45ef-71af-9402-7fa6fb4ba58f',8.0000,'');
/*!40000 ALTER TABLE `stock_balances` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `stock_counts`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `stock_counts` (
  `txnId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `deviceId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `lotOrSerial` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `binId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `palletCode` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `countedQty` decimal(18,4) NOT NULL,
  `unitCost` decimal(18,4) NOT NULL,
  `startedAt` datetime(3) NOT NULL,
  `occurredAt` datetime(3) NOT NULL,
  `postedAt` datetime(3) NOT NULL,
  PRIMARY KEY (`txnId`,`itemId`,`lotOrSerial`,`binId`,`palletCode`),
  KEY `itemId` (`itemId`,`occurredAt`),
  KEY `binId` (`binId`,`occurredAt`),
  KEY `stock_counts_time` (`warehouseId`,`occurredAt`),
  KEY `stock_counts_lot` (`itemId`,`lotOrSerial`,`occurredAt`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `stock_counts` WRITE;
/*!40000 ALTER TABLE `stock_counts` DISABLE KEYS */;
/*!40000 ALTER TABLE `stock_counts` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `stock_exceptions`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `stock_exceptions` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `kind` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `status` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `txnId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `refType` varchar(32) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `refId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `lotOrSerial` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin DEFAULT NULL,
  `details` mediumtext COLLATE utf8mb4_unicode_ci NOT NULL,
  `userId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `resolution` varchar(32) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `resolvedById` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `binId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `movedAt` datetime(3) DEFAULT NULL,
  PRIMARY KEY (`id`),
  KEY `warehouseId` (`warehouseId`,`status`,`createdAt`),
  KEY `txnId` (`txnId`),
  KEY `refId` (`refId`),
  KEY `userId` (`userId`),
  KEY `resolvedById` (`resolvedById`),
  CONSTRAINT `stock_exceptions_ibfk_1` FOREIGN KEY (`userId`) REFERENCES `users` (`id`),
  CONSTRAINT `stock_exceptions_ibfk_2` FOREIGN KEY (`resolvedById`) REFERENCES `users` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `stock_exceptions` WRITE;
/*!40000 ALTER TABLE `stock_exceptions` DISABLE KEYS */;
INSERT INTO `stock_exceptions` VALUES ('0c92dcb0-7074-55df-8835-344c9c4dcd0b',1,'2027-01-09 03:35:49.108','2027-01-09 03:35:49.108','01a2f884-45ef-71af-9402-7fa6fb4ba58f','approval','open','01a2f884-4a62-71bb-a80b-cf2fb94dfe85',NULL,NULL,NULL,NULL,'{}','01a2f884-49b9-7218-b7de-48e7155ea772',NULL,NULL,NULL,NULL),('131c87fe-b37e-5488-9dc1-16aaac477819',1,'2027-01-09 03:35:49.079','2027-01-09 03:35:49.079','01a2f884-45ef-71af-9402-7fa6fb4ba58f','approval','open','01a2f884-4a4d-720c-8bb4-bc9bf0633994','purchaseOrder','01a2f884-49fc-7646-abd9-70700df8211b',NULL,NULL,'{}','01a2f884-4606-711a-9d60-151d600de83b',NULL,NULL,NULL,NULL),('18dc05c9-0d15-5b48-aad9-c31d4fb11c45',1,'2027-01-09 03:35:49.127','2027-01-09 03:35:49.127','01a2f884-45ef-71af-9402-7fa6fb4ba58f','discard','open','29563467-d69c-4395-a46e-21dd698d5248',NULL,NULL,NULL,NULL,'{\"refId\":\"01a2f884-49fc-7646-abd9-70700df8211b\",\"fromBinId\":\"01a2f884-49cc-70d4-83f7-3b86bf3a1316\",\"toBinId\":\"01a2f884-49cc-70d4-83f7-3b86bf3a1316\",\"lines\":[{\"itemId\":\"01a2f884-46ce-72cd-bff1-0cbb14f202e6\",\"fromBinId\":\"01a2f884-49cc-70d4-83f7-3b86bf3a1316\",\"toBinId\":\"01a2f884-49cc-70d4-83f7-3b86bf3a1316\",\"lotOrSerial\":\"A-LOT\",\"qty\":10}],\"id\":\"29563467-d69c-4395-a46e-21dd698d5248\",\"type\":\"receipt\",\"refNumber\":null,\"isReplaced\":false,\"transaction\":{\"id\":\"29563467-d69c-4395-a46e-21dd698d5248\",\"type\":\"receipt\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f884-49fc-7646-abd9-70700df8211b\",\"lines\":[{\"itemId\":\"01a2f884-46ce-72cd-bff1-0cbb14f202e6\",\"lotOrSerial\":\"A-LOT\",\"qty\":10,\"toBinId\":\"01a2f884-49cc-70d4-83f7-3b86bf3a1316\"}]},\"error\":null}','01a2f884-4606-711a-9d60-151d600de83b',NULL,NULL,NULL,NULL),('fabdbe80-12f9-5ecb-b2c3-5a353c46cd81',1,'2027-01-09 03:35:52.217','2027-01-09 03:35:52.217','01a2f884-45ef-71af-9402-7fa6fb4ba58f','approval','open','01a2f884-564b-7619-b76c-eb8b1f3ff444','purchaseOrder','01a2f884-541f-76b1-ad44-2dc1c80ae123',NULL,NULL,'{}','01a2f884-49b9-7218-b7de-48e7155ea772',NULL,NULL,NULL,NULL);
/*!40000 ALTER TABLE `stock_exceptions` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `stock_totals`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `stock_totals` (
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `qty` decimal(18,4) NOT NULL,
  PRIMARY KEY (`itemId`,`warehouseId`),
  KEY `stock_totals_qty` (`warehouseId`,`qty`,`itemId`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `stock_totals` WRITE;
/*!40000 ALTER TABLE `stock_totals` DISABLE KEYS */;
INSERT INTO `stock_totals` VALUES ('01a2f884-475c-731b-b0f7-ac8cbfd1844f','01a2f884-45ef-71af-9402-7fa6fb4ba58f',1.0000),('01a2f884-4867-75cd-8598-4a6d4151c6f5','01a2f884-45ef-71af-9402-7fa6fb4ba58f',1.0000),('01a2f884-5256-74c6-907f-ed39df131932','01a2f884-45ef-71af-9402-7fa6fb4ba58f',1.0000),('01a2f884-5434-76c3-ae58-c021ee156902','01a2f884-45ef-71af-9402-7fa6fb4ba58f',1.0000),('01a2f884-5469-724f-99c5-4e7bcf857873','01a2f884-45ef-71af-9402-7fa6fb4ba58f',1.0000),('01a2f884-53b2-76a7-accf-e4844fb4ece1','01a2f884-45ef-71af-9402-7fa6fb4ba58f',5.0000),('01a2f884-46ce-72cd-bff1-0cbb14f202e6','01a2f884-45ef-71af-9402-7fa6fb4ba58f',9.0000);
/*!40000 ALTER TABLE `stock_totals` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `stock_txns`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `stock_txns` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `type` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `status` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `userId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `refType` varchar(32) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `refId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `payload` mediumtext COLLATE utf8mb4_unicode_ci NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `postedAt` datetime(3) NOT NULL,
  `decidedById` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `declineReason` text COLLATE utf8mb4_unicode_ci,
  `reversedById` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `occurredAt` datetime(3) NOT NULL,
  `postingIndex` int DEFAULT NULL,
  PRIMARY KEY (`id`),
  KEY `warehouseId` (`warehouseId`,`status`,`postedAt`),
  KEY `warehouseId_2` (`warehouseId`,`type`,`status`,`postedAt`),
  KEY `refId` (`refId`),
  KEY `userId` (`userId`),
  KEY `decidedById` (`decidedById`),
  KEY `stock_txns_activity` (`warehouseId`,`type`,`status`,`occurredAt`),
  CONSTRAINT `stock_txns_ibfk_1` FOREIGN KEY (`userId`) REFERENCES `users` (`id`),
  CONSTRAINT `stock_txns_ibfk_2` FOREIGN KEY (`decidedById`) REFERENCES `users` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `stock_txns` WRITE;
/*!40000 ALTER TABLE `stock_txns` DISABLE KEYS */;
INSERT INTO `stock_txns` VALUES ('01a2f884-4a16-7704-a2a2-c602573bfaf7','receipt','posted','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-4606-711a-9d60-151d600de83b','purchaseOrder','01a2f884-49fc-7646-abd9-70700df8211b','{\"id\":\"01a2f884-4a16-7704-a2a2-c602573bfaf7\",\"type\":\"receipt\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f884-49fc-7646-abd9-70700df8211b\",\"lines\":[{\"itemId\":\"01a2f884-46ce-72cd-bff1-0cbb14f202e6\",\"lotOrSerial\":\"A-LOT\",\"qty\":10,\"toBinId\":\"01a2f884-49cc-70d4-83f7-3b86bf3a1316\"}],\"warehouseId\":\"01a2f884-45ef-71af-9402-7fa6fb4ba58f\"}','2027-01-09 03:35:49.054','2027-01-09 03:35:49.054',NULL,NULL,NULL,'2027-01-09 03:35:49.054',0),('01a2f884-4a4d-720c-8bb4-bc9bf0633994','receipt','held','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-4606-711a-9d60-151d600de83b','purchaseOrder','01a2f884-49fc-7646-abd9-70700df8211b','{\"id\":\"01a2f884-4a4d-720c-8bb4-bc9bf0633994\",\"type\":\"receipt\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f884-49fc-7646-abd9-70700df8211b\",\"lines\":[{\"itemId\":\"01a2f884-46ce-72cd-bff1-0cbb14f202e6\",\"lotOrSerial\":\"A-LOT\",\"qty\":10,\"toBinId\":\"01a2f884-49cc-70d4-83f7-3b86bf3a1316\"}],\"requestApproval\":true,\"warehouseId\":\"01a2f884-45ef-71af-9402-7fa6fb4ba58f\"}','2027-01-09 03:35:49.076','2027-01-09 03:35:49.076',NULL,NULL,NULL,'2027-01-09 03:35:49.076',0),('01a2f884-4a62-71bb-a80b-cf2fb94dfe85','adjust','held','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-49b9-7218-b7de-48e7155ea772',NULL,NULL,'{\"id\":\"01a2f884-4a62-71bb-a80b-cf2fb94dfe85\",\"type\":\"adjust\",\"reason\":\"Damaged\",\"lines\":[{\"itemId\":\"01a2f884-46ce-72cd-bff1-0cbb14f202e6\",\"lotOrSerial\":\"A-LOT\",\"qty\":1,\"fromBinId\":\"01a2f884-49cc-70d4-83f7-3b86bf3a1316\"}],\"warehouseId\":\"01a2f884-45ef-71af-9402-7fa6fb4ba58f\"}','2027-01-09 03:35:49.104','2027-01-09 03:35:49.104',NULL,NULL,NULL,'2027-01-09 03:35:49.104',0),('01a2f884-4ab5-77b4-99b7-05fa952b5354','pick','posted','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-4606-711a-9d60-151d600de83b','salesOrder','01a2f884-4a93-752b-b8ff-02cd9fd350c4','{\"id\":\"01a2f884-4ab5-77b4-99b7-05fa952b5354\",\"type\":\"pick\",\"refType\":\"salesOrder\",\"refId\":\"01a2f884-4a93-752b-b8ff-02cd9fd350c4\",\"lines\":[{\"itemId\":\"01a2f884-46ce-72cd-bff1-0cbb14f202e6\",\"lotOrSerial\":\"A-LOT\",\"qty\":1,\"fromBinId\":\"01a2f884-49cc-70d4-83f7-3b86bf3a1316\"}],\"completesStage\":true,\"shortReasons\":[{\"itemId\":\"01a2f884-46ce-72cd-bff1-0cbb14f202e6\",\"reason\":\"Not enough in stock\"}],\"warehouseId\":\"01a2f884-45ef-71af-9402-7fa6fb4ba58f\"}','2027-01-09 03:35:49.195','2027-01-09 03:35:49.195',NULL,NULL,NULL,'2027-01-09 03:35:49.195',0),('01a2f884-4ad7-743e-a493-d5086631e74a','pack','posted','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-4606-711a-9d60-151d600de83b','salesOrder','01a2f884-4a93-752b-b8ff-02cd9fd350c4','{\"id\":\"01a2f884-4ad7-743e-a493-d5086631e74a\",\"type\":\"pack\",\"refType\":\"salesOrder\",\"refId\":\"01a2f884-4a93-752b-b8ff-02cd9fd350c4\",\"carton\":{\"id\":\"520d1472-47d5-46ec-a8ff-f2c4b9151a4c\",\"weightKg\":2.5},\"lines\":[{\"itemId\":\"01a2f884-46ce-72cd-bff1-0cbb14f202e6\",\"lotOrSerial\":\"A-LOT\",\"qty\":1}],\"completesStage\":true,\"warehouseId\":\"01a2f884-45ef-71af-9402-7fa6fb4ba58f\"}','2027-01-09 03:35:49.217','2027-01-09 03:35:49.217',NULL,NULL,NULL,'2027-01-09 03:35:49.217',0),('01a2f884-4b91-77e6-96f6-6514fc1d057e','issue','posted','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-4606-711a-9d60-151d600de83b','workOrder','01a2f884-4b67-738e-bef3-4bc041a06d11','{\"id\":\"01a2f884-4b91-77e6-96f6-6514fc1d057e\",\"type\":\"issue\",\"refType\":\"workOrder\",\"refId\":\"01a2f884-4b67-738e-bef3-4bc041a06d11\",\"lines\":[{\"itemId\":\"01a2f884-46ce-72cd-bff1-0cbb14f202e6\",\"lotOrSerial\":\"A-LOT\",\"qty\":1,\"fromBinId\":\"01a2f884-49cc-70d4-83f7-3b86bf3a1316\"}],\"warehouseId\":\"01a2f884-45ef-71af-9402-7fa6fb4ba58f\"}','2027-01-09 03:35:49.404','2027-01-09 03:35:49.404',NULL,NULL,NULL,'2027-01-09 03:35:49.404',0),('01a2f884-4ebe-768c-82d2-aecaa50588c4','adjust','posted','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-4606-711a-9d60-151d600de83b',NULL,NULL,'{\"id\":\"01a2f884-4ebe-768c-82d2-aecaa50588c4\",\"type\":\"adjust\",\"warehouseId\":\"01a2f884-45ef-71af-9402-7fa6fb4ba58f\",\"reason\":\"Opening stock\",\"lines\":[{\"itemId\":\"01a2f884-4867-75cd-8598-4a6d4151c6f5\",\"lotOrSerial\":\"A-SOLD\",\"qty\":1,\"toBinId\":\"01a2f884-49cc-70d4-83f7-3b86bf3a1316\"}]}','2027-01-09 03:35:50.230','2027-01-09 03:35:50.230',NULL,NULL,NULL,'2027-01-09 03:35:50.230',0),('01a2f884-4f25-7550-9bfa-2f9fee4b9d85','pick','posted','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-4606-711a-9d60-151d600de83b','salesOrder','01a2f884-4f06-7039-9dd4-596b72f7335d','{\"id\":\"01a2f884-4f25-7550-9bfa-2f9fee4b9d85\",\"type\":\"pick\",\"refType\":\"salesOrder\",\"refId\":\"01a2f884-4f06-7039-9dd4-596b72f7335d\",\"lines\":[{\"itemId\":\"01a2f884-4867-75cd-8598-4a6d4151c6f5\",\"lotOrSerial\":\"A-SOLD\",\"qty\":1,\"fromBinId\":\"01a2f884-49cc-70d4-83f7-3b86bf3a1316\"}],\"completesStage\":true,\"shortReasons\":[{\"itemId\":\"01a2f884-4867-75cd-8598-4a6d4151c6f5\",\"reason\":\"Not enough in stock\"}],\"warehouseId\":\"01a2f884-45ef-71af-9402-7fa6fb4ba58f\"}','2027-01-09 03:35:50.340','2027-01-09 03:35:50.340',NULL,NULL,NULL,'2027-01-09 03:35:50.340',0),('01a2f884-4f71-7543-b39d-fe4d4c7a62b7','pack','posted','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-4606-711a-9d60-151d600de83b','salesOrder','01a2f884-4f06-7039-9dd4-596b72f7335d','{\"id\":\"01a2f884-4f71-7543-b39d-fe4d4c7a62b7\",\"type\":\"pack\",\"refType\":\"salesOrder\",\"refId\":\"01a2f884-4f06-7039-9dd4-596b72f7335d\",\"carton\":{\"id\":\"a9fc2e0c-26c4-480f-abc8-3accdfe91e49\",\"weightKg\":2.5},\"lines\":[{\"itemId\":\"01a2f884-4867-75cd-8598-4a6d4151c6f5\",\"lotOrSerial\":\"A-SOLD\",\"qty\":1}],\"completesStage\":true,\"warehouseId\":\"01a2f884-45ef-71af-9402-7fa6fb4ba58f\"}','2027-01-09 03:35:50.415','2027-01-09 03:35:50.415',NULL,NULL,NULL,'2027-01-09 03:35:50.415',0),('01a2f884-4f9e-7527-b05f-80067bcffc6a','shipment','posted','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-4606-711a-9d60-151d600de83b','salesOrder','01a2f884-4f06-7039-9dd4-596b72f7335d','{\"id\":\"01a2f884-4f9e-7527-b05f-80067bcffc6a\",\"type\":\"shipment\",\"refType\":\"salesOrder\",\"refId\":\"01a2f884-4f06-7039-9dd4-596b72f7335d\",\"carrier\":\"UPS\",\"trackingNo\":\"1Z-004\",\"createBackorder\":true,\"warehouseId\":\"01a2f884-45ef-71af-9402-7fa6fb4ba58f\"}','2027-01-09 03:35:50.470','2027-01-09 03:35:50.470',NULL,NULL,NULL,'2027-01-09 03:35:50.470',0),('01a2f884-5071-73b0-94fe-cd667e44afc9','adjust','posted','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-4606-711a-9d60-151d600de83b',NULL,NULL,'{\"id\":\"01a2f884-5071-73b0-94fe-cd667e44afc9\",\"type\":\"adjust\",\"warehouseId\":\"01a2f884-45ef-71af-9402-7fa6fb4ba58f\",\"reason\":\"Opening stock\",\"lines\":[{\"itemId\":\"01a2f884-4867-75cd-8598-4a6d4151c6f5\",\"lotOrSerial\":\"A-UNIT\",\"qty\":1,\"toBinId\":\"01a2f884-49cc-70d4-83f7-3b86bf3a1316\"}]}','2027-01-09 03:35:50.670','2027-01-09 03:35:50.670',NULL,NULL,NULL,'2027-01-09 03:35:50.670',0),('01a2f884-50a7-7151-9e44-c1fcbf261c4a','adjust','posted','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-4606-711a-9d60-151d600de83b',NULL,NULL,'{\"id\":\"01a2f884-50a7-7151-9e44-c1fcbf261c4a\",\"type\":\"adjust\",\"warehouseId\":\"01a2f884-45ef-71af-9402-7fa6fb4ba58f\",\"reason\":\"Opening stock\",\"lines\":[{\"itemId\":\"01a2f884-475c-731b-b0f7-ac8cbfd1844f\",\"lotOrSerial\":\"A-LOT\",\"qty\":1,\"toBinId\":\"01a2f884-49cc-70d4-83f7-3b86bf3a1316\",\"palletCode\":\"A-PALLET\"}]}','2027-01-09 03:35:50.731','2027-01-09 03:35:50.731',NULL,NULL,NULL,'2027-01-09 03:35:50.731',0),('01a2f884-5115-71f1-a338-3b43d394a727','rentalOut','posted','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-4606-711a-9d60-151d600de83b',NULL,NULL,'{\"id\":\"01a2f884-5115-71f1-a338-3b43d394a727\",\"type\":\"rentalOut\",\"customerId\":\"01a2f884-48e2-726f-ad4a-7ee2af619feb\",\"rentalType\":\"rental\",\"dueDate\":\"2999-01-01\",\"lines\":[{\"itemId\":\"01a2f884-4867-75cd-8598-4a6d4151c6f5\",\"lotOrSerial\":\"A-UNIT\",\"qty\":1}],\"warehouseId\":\"01a2f884-45ef-71af-9402-7fa6fb4ba58f\"}','2027-01-09 03:35:50.815','2027-01-09 03:35:50.815',NULL,NULL,NULL,'2027-01-09 03:35:50.815',0),('01a2f884-5269-72ed-8c63-725acdc4184c','adjust','posted','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-4606-711a-9d60-151d600de83b',NULL,NULL,'{\"id\":\"01a2f884-5269-72ed-8c63-725acdc4184c\",\"type\":\"adjust\",\"reason\":\"Opening stock\",\"lines\":[{\"itemId\":\"01a2f884-5256-74c6-907f-ed39df131932\",\"qty\":1,\"toBinId\":\"01a2f884-49cc-70d4-83f7-3b86bf3a1316\"}],\"warehouseId\":\"01a2f884-45ef-71af-9402-7fa6fb4ba58f\"}','2027-01-09 03:35:51.160','2027-01-09 03:35:51.160',NULL,NULL,NULL,'2027-01-09 03:35:51.160',0),('01a2f884-5294-7535-bfc4-42c99aea6a07','pick','posted','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-4606-711a-9d60-151d600de83b','salesOrder','01a2f884-5287-7234-a389-18633790548f','{\"id\":\"01a2f884-5294-7535-bfc4-42c99aea6a07\",\"type\":\"pick\",\"refType\":\"salesOrder\",\"refId\":\"01a2f884-5287-7234-a389-18633790548f\",\"lines\":[{\"itemId\":\"01a2f884-5256-74c6-907f-ed39df131932\",\"qty\":1,\"fromBinId\":\"01a2f884-49cc-70d4-83f7-3b86bf3a1316\"}],\"completesStage\":true,\"shortReasons\":[{\"itemId\":\"01a2f884-5256-74c6-907f-ed39df131932\",\"reason\":\"Not enough in stock\"}],\"warehouseId\":\"01a2f884-45ef-71af-9402-7fa6fb4ba58f\"}','2027-01-09 03:35:51.207','2027-01-09 03:35:51.207',NULL,NULL,NULL,'2027-01-09 03:35:51.207',0),('01a2f884-52c1-75b3-8389-b6dd9a04ffaa','pack','posted','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-4606-711a-9d60-151d600de83b','salesOrder','01a2f884-5287-7234-a389-18633790548f','{\"id\":\"01a2f884-52c1-75b3-8389-b6dd9a04ffaa\",\"type\":\"pack\",\"refType\":\"salesOrder\",\"refId\":\"01a2f884-5287-7234-a389-18633790548f\",\"carton\":{\"id\":\"74e91045-0439-40c5-8e11-0e8fe2ab1c20\",\"weightKg\":2.5},\"lines\":[{\"itemId\":\"01a2f884-5256-74c6-907f-ed39df131932\",\"qty\":1}],\"completesStage\":true,\"warehouseId\":\"01a2f884-45ef-71af-9402-7fa6fb4ba58f\"}','2027-01-09 03:35:51.240','2027-01-09 03:35:51.240',NULL,NULL,NULL,'2027-01-09 03:35:51.240',0),('01a2f884-52cc-7656-98b7-580667657616','shipment','posted','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-4606-711a-9d60-151d600de83b','salesOrder','01a2f884-5287-7234-a389-18633790548f','{\"id\":\"01a2f884-52cc-7656-98b7-580667657616\",\"type\":\"shipment\",\"refType\":\"salesOrder\",\"refId\":\"01a2f884-5287-7234-a389-18633790548f\",\"carrier\":\"UPS\",\"trackingNo\":\"1Z-006\",\"createBackorder\":true,\"warehouseId\":\"01a2f884-45ef-71af-9402-7fa6fb4ba58f\"}','2027-01-09 03:35:51.269','2027-01-09 03:35:51.269',NULL,NULL,NULL,'2027-01-09 03:35:51.269',0),('01a2f884-5327-737a-85dd-3d13b353365c','return','posted','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-4606-711a-9d60-151d600de83b','salesOrder','01a2f884-5287-7234-a389-18633790548f','{\"id\":\"01a2f884-5327-737a-85dd-3d13b353365c\",\"type\":\"return\",\"refType\":\"salesOrder\",\"refId\":\"01a2f884-5287-7234-a389-18633790548f\",\"lines\":[{\"itemId\":\"01a2f884-5256-74c6-907f-ed39df131932\",\"qty\":1}],\"warehouseId\":\"01a2f884-45ef-71af-9402-7fa6fb4ba58f\"}','2027-01-09 03:35:51.347','2027-01-09 03:35:51.347',NULL,NULL,NULL,'2027-01-09 03:35:51.347',0),('01a2f884-55f7-7581-85b6-8e306036ca9c','receipt','posted','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-4606-711a-9d60-151d600de83b','purchaseOrder','01a2f884-5482-7400-b6ea-11c4427dcf58','{\"id\":\"01a2f884-55f7-7581-85b6-8e306036ca9c\",\"type\":\"receipt\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f884-5482-7400-b6ea-11c4427dcf58\",\"lines\":[{\"itemId\":\"01a2f884-5469-724f-99c5-4e7bcf857873\",\"qty\":1}],\"warehouseId\":\"01a2f884-45ef-71af-9402-7fa6fb4ba58f\"}','2027-01-09 03:35:52.092','2027-01-09 03:35:52.092',NULL,NULL,NULL,'2027-01-09 03:35:52.092',0),('01a2f884-5625-74a9-9900-d6af05c23e3c','receipt','posted','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-4606-711a-9d60-151d600de83b','purchaseOrder','01a2f884-5454-707a-b239-b734290e372c','{\"id\":\"01a2f884-5625-74a9-9900-d6af05c23e3c\",\"type\":\"receipt\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f884-5454-707a-b239-b734290e372c\",\"lines\":[{\"itemId\":\"01a2f884-5434-76c3-ae58-c021ee156902\",\"qty\":1}],\"warehouseId\":\"01a2f884-45ef-71af-9402-7fa6fb4ba58f\"}','2027-01-09 03:35:52.115','2027-01-09 03:35:52.115',NULL,NULL,NULL,'2027-01-09 03:35:52.115',0),('01a2f884-564b-7619-b76c-eb8b1f3ff444','receipt','held','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-49b9-7218-b7de-48e7155ea772','purchaseOrder','01a2f884-541f-76b1-ad44-2dc1c80ae123','{\"id\":\"01a2f884-564b-7619-b76c-eb8b1f3ff444\",\"type\":\"receipt\",\"warehouseId\":\"01a2f884-45ef-71af-9402-7fa6fb4ba58f\",\"createdAt\":\"2027-01-09T03:35:52.139Z\",\"replicaPosition\":{\"deviceId\":\"01a2f884-5368-75db-b39d-8b91b25418dc\",\"sequenceNumber\":97,\"time\":\"2027-01-09T03:35:52.011Z\"},\"refType\":\"purchaseOrder\",\"refId\":\"01a2f884-541f-76b1-ad44-2dc1c80ae123\",\"lines\":[{\"itemId\":\"01a2f884-53f0-71ef-b142-4dddf9560e01\",\"qty\":5}],\"requestApproval\":true}','2027-01-09 03:35:52.139','2027-01-09 03:35:52.209',NULL,NULL,NULL,'2027-01-09 03:35:52.139',0),('01a2f884-566a-700f-bd14-b00240ed3ca4','receipt','posted','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-49b9-7218-b7de-48e7155ea772','purchaseOrder','01a2f884-53cc-75f9-8c83-5ac1a1914663','{\"id\":\"01a2f884-566a-700f-bd14-b00240ed3ca4\",\"type\":\"receipt\",\"warehouseId\":\"01a2f884-45ef-71af-9402-7fa6fb4ba58f\",\"createdAt\":\"2027-01-09T03:35:52.170Z\",\"replicaPosition\":{\"deviceId\":\"01a2f884-5368-75db-b39d-8b91b25418dc\",\"sequenceNumber\":97,\"time\":\"2027-01-09T03:35:52.011Z\"},\"refType\":\"purchaseOrder\",\"refId\":\"01a2f884-53cc-75f9-8c83-5ac1a1914663\",\"lines\":[{\"itemId\":\"01a2f884-53b2-76a7-accf-e4844fb4ece1\",\"qty\":5}]}','2027-01-09 03:35:52.170','2027-01-09 03:35:52.209',NULL,NULL,NULL,'2027-01-09 03:35:52.170',1),('29563467-d69c-4395-a46e-21dd698d5248','receipt','discarded','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-4606-711a-9d60-151d600de83b',NULL,NULL,'{}','2027-01-09 03:35:49.119','2027-01-09 03:35:49.119',NULL,NULL,NULL,'2027-01-09 03:35:49.119',NULL);
/*!40000 ALTER TABLE `stock_txns` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `subscription_lines`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `subscription_lines` (
  `subscriptionId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `position` int NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `qty` decimal(18,4) NOT NULL,
  `unitPrice` decimal(18,4) NOT NULL,
  PRIMARY KEY (`subscriptionId`,`position`),
  UNIQUE KEY `id` (`id`),
  KEY `itemId` (`itemId`),
  CONSTRAINT `subscription_lines_ibfk_1` FOREIGN KEY (`subscriptionId`) REFERENCES `subscriptions` (`id`) ON DELETE CASCADE,
  CONSTRAINT `subscription_lines_ibfk_2` FOREIGN KEY (`itemId`) REFERENCES `items` (`id`),
  CONSTRAINT `subscription_lines_chk_1` CHECK ((`qty` > 0)),
  CONSTRAINT `subscription_lines_chk_2` CHECK ((`unitPrice` >= 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `subscription_lines` WRITE;
/*!40000 ALTER TABLE `subscription_lines` DISABLE KEYS */;
INSERT INTO `subscription_lines` VALUES ('01a2f884-51b5-7302-b5de-8dd363528727',0,'01a2f884-51ad-71f6-96c3-ebc8ed048244','01a2f884-46ce-72cd-bff1-0cbb14f202e6',1.0000,862.4300);
/*!40000 ALTER TABLE `subscription_lines` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `subscriptions`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `subscriptions` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `number` varchar(48) COLLATE utf8mb4_unicode_ci NOT NULL,
  `status` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `customerId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `startDate` date NOT NULL,
  `intervalMonths` int NOT NULL,
  `serial` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin DEFAULT NULL,
  `serialItemId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `note` text COLLATE utf8mb4_unicode_ci,
  `billedPeriodCount` int NOT NULL,
  `nextBillingDate` date DEFAULT NULL,
  `total` decimal(18,4) NOT NULL,
  `cancelDate` date DEFAULT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `number` (`number`),
  KEY `warehouseId` (`warehouseId`,`createdAt`,`id`,`number`,`customerId`),
  KEY `nextBillingDate` (`nextBillingDate`),
  KEY `customerId` (`customerId`),
  KEY `serialItemId` (`serialItemId`),
  CONSTRAINT `subscriptions_ibfk_1` FOREIGN KEY (`warehouseId`) REFERENCES `warehouses` (`id`),
  CONSTRAINT `subscriptions_ibfk_2` FOREIGN KEY (`customerId`) REFERENCES `customers` (`id`),
  CONSTRAINT `subscriptions_ibfk_3` FOREIGN KEY (`serialItemId`) REFERENCES `items` (`id`),
  CONSTRAINT `subscriptions_chk_1` CHECK ((`intervalMonths` > 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `subscriptions` WRITE;
/*!40000 ALTER TABLE `subscriptions` DISABLE KEYS */;
INSERT INTO `subscriptions` VALUES ('01a2f884-51b5-7302-b5de-8dd363528727',1,'2027-01-09 03:35:50.965','2027-01-09 03:35:50.965','SUB-00001','active','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-48e2-726f-ad4a-7ee2af619feb','2999-01-01',1,NULL,NULL,NULL,0,'2999-01-01',862.4300,NULL);
/*!40000 ALTER TABLE `subscriptions` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `suppliers`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `suppliers` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `name` varchar(255) COLLATE utf8mb4_unicode_ci NOT NULL,
  `externalId` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin DEFAULT NULL,
  `email` varchar(254) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `phone` varchar(40) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `address` mediumtext COLLATE utf8mb4_unicode_ci,
  `deleted` tinyint(1) NOT NULL,
  `paymentDays` int DEFAULT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `externalId` (`externalId`),
  KEY `name` (`name`),
  KEY `suppliers_search` (`deleted`,`name`,`id`,`externalId`,`email`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `suppliers` WRITE;
/*!40000 ALTER TABLE `suppliers` DISABLE KEYS */;
INSERT INTO `suppliers` VALUES ('01a2f884-48fa-74bc-97bd-78df50a38493',2,'2027-01-09 03:35:48.730','2027-01-09 03:35:48.753','Supplier',NULL,'seller@supplier.test',NULL,NULL,0,NULL),('01a2f884-5388-7268-ac3b-8a5a1b4bcd5a',1,'2027-01-09 03:35:51.432','2027-01-09 03:35:51.432','Supplier-007',NULL,NULL,NULL,NULL,0,NULL),('01a2f884-53ba-724d-a587-c3d6a1fd45bf',1,'2027-01-09 03:35:51.482','2027-01-09 03:35:51.482','Supplier-008',NULL,NULL,NULL,NULL,0,NULL),('01a2f884-540f-72bc-b5bb-b4b106a7a9bb',1,'2027-01-09 03:35:51.567','2027-01-09 03:35:51.567','Supplier-009',NULL,NULL,NULL,NULL,0,NULL),('01a2f884-5441-75a3-8e15-f4152272b87c',1,'2027-01-09 03:35:51.617','2027-01-09 03:35:51.617','Supplier-010',NULL,NULL,NULL,NULL,0,NULL),('01a2f884-5474-73cc-b9ad-2978e42347e4',1,'2027-01-09 03:35:51.668','2027-01-09 03:35:51.668','Supplier-011',NULL,NULL,NULL,NULL,0,NULL),('01a2f884-54ad-727d-aa69-56bf1b53d497',1,'2027-01-09 03:35:51.725','2027-01-09 03:35:51.725','Supplier-012',NULL,NULL,NULL,NULL,0,NULL);
/*!40000 ALTER TABLE `suppliers` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `tax_codes`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `tax_codes` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `name` varchar(64) COLLATE utf8mb4_unicode_ci NOT NULL,
  `ratePct` decimal(18,4) NOT NULL,
  `accountingName` varchar(255) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `name` (`name`),
  CONSTRAINT `tax_codes_chk_1` CHECK ((`ratePct` between 0 and 100))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `tax_codes` WRITE;
/*!40000 ALTER TABLE `tax_codes` DISABLE KEYS */;
INSERT INTO `tax_codes` VALUES ('01a2f884-4925-74be-ac4a-4dda821a9697',1,'2027-01-09 03:35:48.773','2027-01-09 03:35:48.773','State',5.0000,NULL);
/*!40000 ALTER TABLE `tax_codes` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `transfer_order_lines`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `transfer_order_lines` (
  `orderId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `position` int NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `qtyOrdered` decimal(18,4) NOT NULL,
  `qtyToSend` decimal(18,4) NOT NULL,
  `qtySent` decimal(18,4) NOT NULL,
  `qtyInTransit` decimal(18,4) NOT NULL,
  `qtyReceived` decimal(18,4) NOT NULL,
  `packName` varchar(40) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `packQty` decimal(18,4) DEFAULT NULL,
  PRIMARY KEY (`orderId`,`position`),
  UNIQUE KEY `id` (`id`),
  KEY `itemId` (`itemId`),
  CONSTRAINT `transfer_order_lines_ibfk_1` FOREIGN KEY (`orderId`) REFERENCES `transfer_orders` (`id`) ON DELETE CASCADE,
  CONSTRAINT `transfer_order_lines_ibfk_2` FOREIGN KEY (`itemId`) REFERENCES `items` (`id`),
  CONSTRAINT `transfer_order_lines_chk_1` CHECK ((`qtyOrdered` > 0)),
  CONSTRAINT `transfer_order_lines_chk_2` CHECK ((((`qtyToSend` + `qtySent`) <= `qtyOrdered`) and ((`qtyInTransit` + `qtyReceived`) <= `qtySent`)))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `transfer_order_lines` WRITE;
/*!40000 ALTER TABLE `transfer_order_lines` DISABLE KEYS */;
INSERT INTO `transfer_order_lines` VALUES ('01a2f884-4e69-7515-b55e-d5853714cdd8',0,'01a2f884-4e63-7487-b56f-54e2083f05e0','01a2f884-46ce-72cd-bff1-0cbb14f202e6',1.0000,1.0000,0.0000,0.0000,0.0000,NULL,NULL),('01a2f884-4e9f-72a6-ba35-8b26499b1f60',0,'01a2f884-4e91-717e-80e2-9a848ab06121','01a2f884-46ce-72cd-bff1-0cbb14f202e6',1.0000,1.0000,0.0000,0.0000,0.0000,NULL,NULL);
/*!40000 ALTER TABLE `transfer_order_lines` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `transfer_order_stock`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `transfer_order_stock` (
  `orderId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `position` int NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `lotOrSerial` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `palletCode` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `qtySent` decimal(18,4) NOT NULL,
  `qtyInTransit` decimal(18,4) NOT NULL,
  `qtyReceived` decimal(18,4) NOT NULL,
  `qtyReturned` decimal(18,4) NOT NULL,
  `qtyWrittenOff` decimal(18,4) NOT NULL,
  `writtenOffCost` decimal(18,4) NOT NULL,
  PRIMARY KEY (`orderId`,`position`),
  KEY `itemId` (`itemId`,`lotOrSerial`,`qtyInTransit`),
  CONSTRAINT `transfer_order_stock_ibfk_1` FOREIGN KEY (`orderId`) REFERENCES `transfer_orders` (`id`) ON DELETE CASCADE,
  CONSTRAINT `transfer_order_stock_chk_1` CHECK ((`qtyInTransit` >= 0)),
  CONSTRAINT `transfer_order_stock_chk_2` CHECK ((`qtySent` = (((`qtyInTransit` + `qtyReceived`) + `qtyReturned`) + `qtyWrittenOff`)))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `transfer_order_stock` WRITE;
/*!40000 ALTER TABLE `transfer_order_stock` DISABLE KEYS */;
/*!40000 ALTER TABLE `transfer_order_stock` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `transfer_orders`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `transfer_orders` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `number` varchar(48) COLLATE utf8mb4_unicode_ci NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `toWarehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `status` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `isCancelled` tinyint(1) NOT NULL,
  `dueDate` date DEFAULT NULL,
  `note` text COLLATE utf8mb4_unicode_ci,
  `queueKey` varchar(64) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `number` (`number`),
  KEY `warehouseId` (`warehouseId`,`status`),
  KEY `toWarehouseId` (`toWarehouseId`,`status`),
  KEY `transfer_orders_changes` (`warehouseId`,`status`,`updatedAt`),
  CONSTRAINT `transfer_orders_ibfk_1` FOREIGN KEY (`warehouseId`) REFERENCES `warehouses` (`id`),
  CONSTRAINT `transfer_orders_ibfk_2` FOREIGN KEY (`toWarehouseId`) REFERENCES `warehouses` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `transfer_orders` WRITE;
/*!40000 ALTER TABLE `transfer_orders` DISABLE KEYS */;
INSERT INTO `transfer_orders` VALUES ('01a2f884-4e69-7515-b55e-d5853714cdd8',1,'2027-01-09 03:35:50.121','2027-01-09 03:35:50.121','A-TO','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-4e49-713b-b3bb-7cdf40b01c55','open',0,NULL,NULL,NULL),('01a2f884-4e9f-72a6-ba35-8b26499b1f60',1,'2027-01-09 03:35:50.175','2027-01-09 03:35:50.175','A-INBOUND','01a2f884-4e49-713b-b3bb-7cdf40b01c55','01a2f884-45ef-71af-9402-7fa6fb4ba58f','open',0,NULL,NULL,NULL);
/*!40000 ALTER TABLE `transfer_orders` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `unit_rentals`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `unit_rentals` (
  `id` bigint NOT NULL AUTO_INCREMENT,
  `checkoutId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `serial` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `customerId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `bookingId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `startDate` date NOT NULL,
  `returnDate` date DEFAULT NULL,
  `dayRate` decimal(18,4) DEFAULT NULL,
  `weekRate` decimal(18,4) DEFAULT NULL,
  `monthRate` decimal(18,4) DEFAULT NULL,
  `firstUnbilledDate` date DEFAULT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `checkoutId` (`checkoutId`,`itemId`,`serial`),
  KEY `firstUnbilledDate` (`firstUnbilledDate`),
  KEY `warehouseId` (`warehouseId`,`returnDate`)
) ENGINE=InnoDB AUTO_INCREMENT=2 DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `unit_rentals` WRITE;
/*!40000 ALTER TABLE `unit_rentals` DISABLE KEYS */;
INSERT INTO `unit_rentals` VALUES (1,'01a2f884-5115-71f1-a338-3b43d394a727','01a2f884-4867-75cd-8598-4a6d4151c6f5','A-UNIT','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-48e2-726f-ad4a-7ee2af619feb',NULL,'2027-01-08',NULL,NULL,NULL,NULL,NULL);
/*!40000 ALTER TABLE `unit_rentals` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `unstated_export_families`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `unstated_export_families` (
  `family` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  PRIMARY KEY (`family`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `unstated_export_families` WRITE;
/*!40000 ALTER TABLE `unstated_export_families` DISABLE KEYS */;
/*!40000 ALTER TABLE `unstated_export_families` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `users`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `users` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `kind` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `email` varchar(254) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin DEFAULT NULL,
  `name` varchar(255) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `role` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `active` tinyint(1) NOT NULL,
  `ownerId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `additionalRoles` mediumtext COLLATE utf8mb4_unicode_ci,
  PRIMARY KEY (`id`),
  UNIQUE KEY `email` (`email`),
  KEY `warehouseId` (`warehouseId`),
  KEY `ownerId` (`ownerId`),
  CONSTRAINT `users_ibfk_1` FOREIGN KEY (`warehouseId`) REFERENCES `warehouses` (`id`),
  CONSTRAINT `users_ibfk_2` FOREIGN KEY (`ownerId`) REFERENCES `users` (`id`) ON DELETE SET NULL
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `users` WRITE;
/*!40000 ALTER TABLE `users` DISABLE KEYS */;
INSERT INTO `users` VALUES ('01a2f884-4606-711a-9d60-151d600de83b',1,'2027-01-09 03:35:47.974','2027-01-09 03:35:47.974','person','manager@aisleworks.test','Maren Holt','manager','01a2f884-45ef-71af-9402-7fa6fb4ba58f',1,NULL,NULL),('01a2f884-495f-7655-bb38-2a0f792dd645',1,'2027-01-09 03:35:48.831','2027-01-09 03:35:48.831','apiKey',NULL,'Shop','sales','01a2f884-45ef-71af-9402-7fa6fb4ba58f',1,'01a2f884-4606-711a-9d60-151d600de83b',NULL),('01a2f884-496f-711c-9e4b-f1962d372b57',1,'2027-01-09 03:35:48.847','2027-01-09 03:35:48.847','person','other@aisleworks.test',NULL,'sales','01a2f884-45ef-71af-9402-7fa6fb4ba58f',1,NULL,NULL),('01a2f884-49a3-76e4-8d35-9805b8dd790d',1,'2027-01-09 03:35:48.899','2027-01-09 03:35:48.899','person','sales@aisleworks.test','Sam Okafor','sales','01a2f884-45ef-71af-9402-7fa6fb4ba58f',1,NULL,NULL),('01a2f884-49b9-7218-b7de-48e7155ea772',1,'2027-01-09 03:35:48.920','2027-01-09 03:35:48.920','person','operator@aisleworks.test','Oscar Reyes','operator','01a2f884-45ef-71af-9402-7fa6fb4ba58f',1,NULL,NULL);
/*!40000 ALTER TABLE `users` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `warehouses`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `warehouses` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `name` varchar(255) COLLATE utf8mb4_unicode_ci NOT NULL,
  `timeZone` varchar(64) COLLATE utf8mb4_unicode_ci NOT NULL,
  `address` mediumtext COLLATE utf8mb4_unicode_ci,
  `layout` mediumtext COLLATE utf8mb4_unicode_ci,
  `batchLimits` mediumtext COLLATE utf8mb4_unicode_ci,
  `approvalThreshold` decimal(18,4) NOT NULL DEFAULT '500.0000',
  `countIntervalDaysA` int NOT NULL DEFAULT '30',
  `countIntervalDaysB` int NOT NULL DEFAULT '90',
  `countIntervalDaysC` int NOT NULL DEFAULT '180',
  PRIMARY KEY (`id`),
  UNIQUE KEY `name` (`name`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `warehouses` WRITE;
/*!40000 ALTER TABLE `warehouses` DISABLE KEYS */;
INSERT INTO `warehouses` VALUES ('01a2f884-45ef-71af-9402-7fa6fb4ba58f',1,'2027-01-09 03:35:47.951','2027-01-09 03:35:47.951','North warehouse','America/Chicago',NULL,NULL,NULL,500.0000,30,90,180),('01a2f884-4e49-713b-b3bb-7cdf40b01c55',1,'2027-01-09 03:35:50.089','2027-01-09 03:35:50.089','A depot','UTC',NULL,NULL,NULL,500.0000,30,90,180);
/*!40000 ALTER TABLE `warehouses` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `warranty_claim_lines`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `warranty_claim_lines` (
  `claimId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `position` int NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `lotOrSerial` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `qty` decimal(18,4) NOT NULL,
  PRIMARY KEY (`claimId`,`position`),
  KEY `itemId` (`itemId`),
  CONSTRAINT `warranty_claim_lines_ibfk_1` FOREIGN KEY (`claimId`) REFERENCES `warranty_claims` (`id`),
  CONSTRAINT `warranty_claim_lines_ibfk_2` FOREIGN KEY (`itemId`) REFERENCES `items` (`id`),
  CONSTRAINT `warranty_claim_lines_chk_1` CHECK ((`qty` > 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `warranty_claim_lines` WRITE;
/*!40000 ALTER TABLE `warranty_claim_lines` DISABLE KEYS */;
/*!40000 ALTER TABLE `warranty_claim_lines` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `warranty_claim_lots`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `warranty_claim_lots` (
  `claimId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `lotItemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `lotCode` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  PRIMARY KEY (`claimId`,`lotItemId`,`lotCode`),
  KEY `lotCode` (`lotCode`),
  CONSTRAINT `warranty_claim_lots_ibfk_1` FOREIGN KEY (`claimId`) REFERENCES `warranty_claims` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `warranty_claim_lots` WRITE;
/*!40000 ALTER TABLE `warranty_claim_lots` DISABLE KEYS */;
/*!40000 ALTER TABLE `warranty_claim_lots` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `warranty_claims`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `warranty_claims` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `number` varchar(48) COLLATE utf8mb4_unicode_ci NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `status` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `soldUnitId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `serial` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `serialText` varchar(128) COLLATE utf8mb4_unicode_ci NOT NULL,
  `customerId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `salesOrderId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `note` text COLLATE utf8mb4_unicode_ci,
  `storageNote` varchar(128) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `claimDate` date NOT NULL,
  `warrantyEnd` date DEFAULT NULL,
  `isCovered` tinyint(1) NOT NULL,
  `coverReason` text COLLATE utf8mb4_unicode_ci,
  `checkoutId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `loanSerial` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin DEFAULT NULL,
  `resolution` text COLLATE utf8mb4_unicode_ci,
  `replacementSerial` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin DEFAULT NULL,
  `carrier` varchar(128) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `trackingNo` varchar(128) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `creditNoteId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `issuedCost` decimal(18,4) NOT NULL,
  `closedAt` datetime(3) DEFAULT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `number` (`number`),
  KEY `warehouseId` (`warehouseId`,`status`),
  KEY `warehouseId_2` (`warehouseId`,`createdAt`),
  KEY `itemId` (`itemId`,`serial`),
  KEY `claimDate` (`claimDate`),
  KEY `soldUnitId` (`soldUnitId`),
  KEY `customerId` (`customerId`),
  CONSTRAINT `warranty_claims_ibfk_1` FOREIGN KEY (`warehouseId`) REFERENCES `warehouses` (`id`),
  CONSTRAINT `warranty_claims_ibfk_2` FOREIGN KEY (`soldUnitId`) REFERENCES `sold_units` (`id`),
  CONSTRAINT `warranty_claims_ibfk_3` FOREIGN KEY (`customerId`) REFERENCES `customers` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `warranty_claims` WRITE;
/*!40000 ALTER TABLE `warranty_claims` DISABLE KEYS */;
INSERT INTO `warranty_claims` VALUES ('01a2f884-5031-77ca-a77f-0a64d8eefdf8',1,'2027-01-09 03:35:50.577','2027-01-09 03:35:50.577','WC-00001','01a2f884-45ef-71af-9402-7fa6fb4ba58f','open','01a2f884-4ff3-70bd-986e-c12739546327','01a2f884-4867-75cd-8598-4a6d4151c6f5','A-SOLD','A-SOLD','01a2f884-48e2-726f-ad4a-7ee2af619feb','01a2f884-4f06-7039-9dd4-596b72f7335d','Does not start',NULL,'2027-01-08',NULL,0,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,0.0000,NULL);
/*!40000 ALTER TABLE `warranty_claims` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `webhook_deliveries`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `webhook_deliveries` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `webhookId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `eventType` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `body` mediumtext COLLATE utf8mb4_unicode_ci NOT NULL,
  `status` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `attemptCount` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `nextAttemptAt` datetime(3) DEFAULT NULL,
  `lastAttemptAt` datetime(3) DEFAULT NULL,
  `responseStatus` int DEFAULT NULL,
  `failureReason` varchar(32) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  PRIMARY KEY (`id`),
  KEY `webhookId` (`webhookId`,`id`),
  KEY `webhookId_2` (`webhookId`,`status`),
  KEY `webhookId_3` (`webhookId`,`nextAttemptAt`),
  KEY `createdAt` (`createdAt`),
  CONSTRAINT `webhook_deliveries_ibfk_1` FOREIGN KEY (`webhookId`) REFERENCES `webhooks` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `webhook_deliveries` WRITE;
/*!40000 ALTER TABLE `webhook_deliveries` DISABLE KEYS */;
INSERT INTO `webhook_deliveries` VALUES ('01a2f884-47f3-7444-a500-8054c7fc578c','01a2f884-477a-76c0-8728-b40302125163','webhook.test','{\"type\":\"webhook.test\",\"timestamp\":\"2027-01-09T03:35:48.467Z\",\"data\":{\"webhookId\":\"01a2f884-477a-76c0-8728-b40302125163\"}}','delivered',1,'2027-01-09 03:35:48.467',NULL,'2027-01-09 03:35:48.517',200,NULL);
/*!40000 ALTER TABLE `webhook_deliveries` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `webhook_secrets`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `webhook_secrets` (
  `webhookId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `secret` varchar(64) COLLATE utf8mb4_unicode_ci NOT NULL,
  PRIMARY KEY (`webhookId`),
  CONSTRAINT `webhook_secrets_ibfk_1` FOREIGN KEY (`webhookId`) REFERENCES `webhooks` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `webhook_secrets` WRITE;
/*!40000 ALTER TABLE `webhook_secrets` DISABLE KEYS */;
INSERT INTO `webhook_secrets` VALUES ('01a2f884-477a-76c0-8728-b40302125163','whsec_TI5ZvgdZszYvDGorFdtTuWDymZmJ6KL+YSl4d9/YS9w=');
/*!40000 ALTER TABLE `webhook_secrets` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `webhooks`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `webhooks` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `name` varchar(255) COLLATE utf8mb4_unicode_ci NOT NULL,
  `url` varchar(2000) COLLATE utf8mb4_unicode_ci NOT NULL,
  `eventTypes` mediumtext COLLATE utf8mb4_unicode_ci NOT NULL,
  `active` tinyint(1) NOT NULL,
  PRIMARY KEY (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `webhooks` WRITE;
/*!40000 ALTER TABLE `webhooks` DISABLE KEYS */;
INSERT INTO `webhooks` VALUES ('01a2f884-477a-76c0-8728-b40302125163',2,'2027-01-09 03:35:48.346','2027-01-09 03:35:48.859','Receiver','http://127.0.0.1:38385/events','[\"salesOrder.statusChanged\"]',0);
/*!40000 ALTER TABLE `webhooks` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `work_order_components`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `work_order_components` (
  `orderId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `position` int NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `qtyPer` decimal(18,4) NOT NULL,
  `qtyRequired` decimal(18,4) NOT NULL,
  `qtyIssued` decimal(18,4) NOT NULL,
  PRIMARY KEY (`orderId`,`position`),
  KEY `itemId` (`itemId`),
  CONSTRAINT `work_order_components_ibfk_1` FOREIGN KEY (`orderId`) REFERENCES `work_orders` (`id`) ON DELETE CASCADE,
  CONSTRAINT `work_order_components_ibfk_2` FOREIGN KEY (`itemId`) REFERENCES `items` (`id`),
  CONSTRAINT `work_order_components_chk_1` CHECK ((`qtyPer` > 0)),
  CONSTRAINT `work_order_components_chk_2` CHECK ((`qtyIssued` >= 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `work_order_components` WRITE;
/*!40000 ALTER TABLE `work_order_components` DISABLE KEYS */;
INSERT INTO `work_order_components` VALUES ('01a2f884-4b67-738e-bef3-4bc041a06d11',0,'01a2f884-46ce-72cd-bff1-0cbb14f202e6',1.0000,10.0000,1.0000);
/*!40000 ALTER TABLE `work_order_components` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `work_order_issues`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `work_order_issues` (
  `orderId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `position` int NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `lotOrSerial` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `fromBinId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `qty` decimal(18,4) NOT NULL,
  `issuedCost` decimal(18,4) NOT NULL,
  PRIMARY KEY (`orderId`,`position`),
  KEY `work_order_issues_lot` (`itemId`,`lotOrSerial`),
  CONSTRAINT `work_order_issues_ibfk_1` FOREIGN KEY (`orderId`) REFERENCES `work_orders` (`id`) ON DELETE CASCADE,
  CONSTRAINT `work_order_issues_chk_1` CHECK ((`qty` > 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `work_order_issues` WRITE;
/*!40000 ALTER TABLE `work_order_issues` DISABLE KEYS */;
INSERT INTO `work_order_issues` VALUES ('01a2f884-4b67-738e-bef3-4bc041a06d11',0,'01a2f884-46ce-72cd-bff1-0cbb14f202e6','A-LOT','01a2f884-49cc-70d4-83f7-3b86bf3a1316',1.0000,731.1900);
/*!40000 ALTER TABLE `work_order_issues` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `work_order_scrap_lines`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `work_order_scrap_lines` (
  `orderId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `position` int NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `qty` decimal(18,4) NOT NULL,
  `reason` varchar(255) COLLATE utf8mb4_unicode_ci NOT NULL,
  PRIMARY KEY (`orderId`,`position`),
  KEY `itemId` (`itemId`),
  CONSTRAINT `work_order_scrap_lines_ibfk_1` FOREIGN KEY (`orderId`) REFERENCES `work_orders` (`id`) ON DELETE CASCADE,
  CONSTRAINT `work_order_scrap_lines_ibfk_2` FOREIGN KEY (`itemId`) REFERENCES `items` (`id`),
  CONSTRAINT `work_order_scrap_lines_chk_1` CHECK ((`qty` > 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `work_order_scrap_lines` WRITE;
/*!40000 ALTER TABLE `work_order_scrap_lines` DISABLE KEYS */;
/*!40000 ALTER TABLE `work_order_scrap_lines` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `work_orders`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `work_orders` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `number` varchar(48) COLLATE utf8mb4_unicode_ci NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `bomRevisionId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `status` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `qtyPlanned` decimal(18,4) NOT NULL,
  `qtyCompleted` decimal(18,4) NOT NULL,
  `dueDate` date DEFAULT NULL,
  `note` text COLLATE utf8mb4_unicode_ci,
  `issuedCost` decimal(18,4) NOT NULL,
  `outputCost` decimal(18,4) NOT NULL,
  `queueKey` varchar(64) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `isBackflushed` tinyint(1) NOT NULL DEFAULT '0',
  PRIMARY KEY (`id`),
  UNIQUE KEY `number` (`number`),
  KEY `warehouseId` (`warehouseId`,`status`),
  KEY `itemId` (`itemId`),
  KEY `bomRevisionId` (`bomRevisionId`),
  KEY `work_orders_search` (`warehouseId`,`createdAt`,`id`,`status`,`number`,`itemId`,`dueDate`,`qtyPlanned`,`qtyCompleted`),
  KEY `work_orders_changes` (`warehouseId`,`status`,`updatedAt`),
  CONSTRAINT `work_orders_ibfk_1` FOREIGN KEY (`warehouseId`) REFERENCES `warehouses` (`id`),
  CONSTRAINT `work_orders_ibfk_2` FOREIGN KEY (`itemId`) REFERENCES `items` (`id`),
  CONSTRAINT `work_orders_ibfk_3` FOREIGN KEY (`bomRevisionId`) REFERENCES `bom_revisions` (`id`),
  CONSTRAINT `work_orders_chk_1` CHECK ((`qtyPlanned` > 0)),
  CONSTRAINT `work_orders_chk_2` CHECK ((`qtyCompleted` >= 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `work_orders` WRITE;
/*!40000 ALTER TABLE `work_orders` DISABLE KEYS */;
INSERT INTO `work_orders` VALUES ('01a2f884-4b67-738e-bef3-4bc041a06d11',3,'2027-01-09 03:35:49.351','2027-01-09 03:35:49.406','A-WO','01a2f884-45ef-71af-9402-7fa6fb4ba58f','01a2f884-475c-731b-b0f7-ac8cbfd1844f','01a2f884-489a-755f-9b18-a8da49a4ada4','in_progress',10.0000,0.0000,NULL,NULL,731.1900,0.0000,'2027-01-09T03:35:49.379Z01a2f884-4b67-738e-bef3-4bc041a06d11',0);
/*!40000 ALTER TABLE `work_orders` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `zz_backup_end`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `zz_backup_end` (
  `id` int NOT NULL,
  PRIMARY KEY (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `zz_backup_end` WRITE;
/*!40000 ALTER TABLE `zz_backup_end` DISABLE KEYS */;
INSERT INTO `zz_backup_end` VALUES (1);
/*!40000 ALTER TABLE `zz_backup_end` ENABLE KEYS */;
UNLOCK TABLES;
/*!40103 SET TIME_ZONE=@OLD_TIME_ZONE */;

/*!40101 SET SQL_MODE=@OLD_SQL_MODE */;
/*!40014 SET FOREIGN_KEY_CHECKS=@OLD_FOREIGN_KEY_CHECKS */;
/*!40014 SET UNIQUE_CHECKS=@OLD_UNIQUE_CHECKS */;
/*!40101 SET CHARACTER_SET_CLIENT=@OLD_CHARACTER_SET_CLIENT */;
/*!40101 SET CHARACTER_SET_RESULTS=@OLD_CHARACTER_SET_RESULTS */;
/*!40101 SET COLLATION_CONNECTION=@OLD_COLLATION_CONNECTION */;
/*!40111 SET SQL_NOTES=@OLD_SQL_NOTES */;

