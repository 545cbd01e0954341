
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
DROP TABLE IF EXISTS `auth_tokens`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `auth_tokens` (
  `tokenHash` char(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `userId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `lastUsedAt` datetime(3) DEFAULT NULL,
  `deviceName` varchar(255) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `lastSyncAt` datetime(3) DEFAULT NULL,
  `unsentCount` int NOT NULL DEFAULT '0',
  PRIMARY KEY (`tokenHash`),
  KEY `userId` (`userId`),
  CONSTRAINT `auth_tokens_ibfk_1` FOREIGN KEY (`userId`) REFERENCES `users` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `auth_tokens` WRITE;
/*!40000 ALTER TABLE `auth_tokens` DISABLE KEYS */;
INSERT INTO `auth_tokens` VALUES ('12455591b01c1f18e3bbd3c79a84b192fc91a1178a35a769d5499e34251f9f00','01a2f238-1c3e-70e9-a927-7e782b1f7d7b','2027-01-07 22:14:53.256',NULL,NULL,NULL,0),('3cc9274ebd4c236d1d8d1b7e2be69aa285aef5cf37cd1f3b4c37c1ddd169d165','01a2f238-18f1-76a4-9542-e166a555a06d','2027-01-07 22:14:52.409','2027-01-07 22:14:52.409',NULL,NULL,0),('462046f1a2dd2377e05ba25475134b484ace78d5e3a6ffd68498cad04892e3b6','01a2f238-2698-7635-9347-3aa9433d3a35','2027-01-07 22:14:55.913','2027-01-07 22:14:55.912','Test device','2027-01-07 22:14:56.206',0),('ce3692697affd11fc1d3c38cbf8e5ecdab50e7d002834337c166ee776f1ad87d','01a2f238-1cc1-71b3-91e9-e8f7a3640f95','2027-01-07 22:14:53.384','2027-01-07 22:14:53.384',NULL,NULL,0);
/*!40000 ALTER TABLE `auth_tokens` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `bins`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `bins` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `code` varchar(64) COLLATE utf8mb4_unicode_ci NOT NULL,
  `codeKey` varchar(192) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `sortKey` varchar(192) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `barcode` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `kind` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `deleted` tinyint(1) NOT NULL,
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
INSERT INTO `bins` VALUES ('01a2f238-18e8-7380-a040-cafb18815f73',1,'2027-01-07 22:14:52.392','2027-01-07 22:14:52.392','01a2f238-18de-73df-a648-f8edecf682e1','RECEIVING','RECEIVING','RECEIVING','RECEIVING','receiving',0),('01a2f238-18e8-7380-a040-cc0a14da7c4d',1,'2027-01-07 22:14:52.392','2027-01-07 22:14:52.392','01a2f238-18de-73df-a648-f8edecf682e1','STAGING','STAGING','STAGING','STAGING','staging',0),('01a2f238-18e8-7380-a040-d374aad8be1b',1,'2027-01-07 22:14:52.392','2027-01-07 22:14:52.392','01a2f238-18de-73df-a648-f8edecf682e1','QUARANTINE','QUARANTINE','QUARANTINE','QUARANTINE','quarantine',0),('01a2f238-18e8-7380-a040-d7e4f79138ab',1,'2027-01-07 22:14:52.392','2027-01-07 22:14:52.392','01a2f238-18de-73df-a648-f8edecf682e1','AT-CUSTOMER','AT-CUSTOMER','AT-CUSTOMER','AT-CUSTOMER','atCustomer',0),('01a2f238-1cdd-704a-9763-ff6df797754e',1,'2027-01-07 22:14:53.405','2027-01-07 22:14:53.405','01a2f238-18de-73df-a648-f8edecf682e1','A-1','A-1','A-011','A-1','storage',0),('01a2f238-1cef-748f-ac69-56c05b8c0449',1,'2027-01-07 22:14:53.423','2027-01-07 22:14:53.423','01a2f238-18de-73df-a648-f8edecf682e1','A-2','A-2','A-012','A-2','storage',0);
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
  CONSTRAINT `bom_lines_ibfk_1` FOREIGN KEY (`bomRevisionId`) REFERENCES `bom_revisions` (`id`) ON DELETE CASCADE,
  CONSTRAINT `bom_lines_ibfk_2` FOREIGN KEY (`componentItemId`) REFERENCES `items` (`id`),
  CONSTRAINT `bom_lines_chk_1` CHECK ((`qtyPer` > 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `bom_lines` WRITE;
/*!40000 ALTER TABLE `bom_lines` DISABLE KEYS */;
INSERT INTO `bom_lines` VALUES ('01a2f238-1aff-739b-a6d2-bb8cafd68098',0,'01a2f238-1aff-739b-a6d2-b554c5a135c8','01a2f238-1974-7358-8d8a-6f207880f681',1.0000);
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
  KEY `bom_revisions_search` (`createdAt`,`id`,`status`,`itemId`),
  CONSTRAINT `bom_revisions_ibfk_1` FOREIGN KEY (`itemId`) REFERENCES `items` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `bom_revisions` WRITE;
/*!40000 ALTER TABLE `bom_revisions` DISABLE KEYS */;
INSERT INTO `bom_revisions` VALUES ('01a2f238-1aff-739b-a6d2-bb8cafd68098',2,'2027-01-07 22:14:52.927','2027-01-07 22:14:52.977','01a2f238-1a74-709e-b1ac-19d3fab9a0f3',1,'released','2027-01-07 22:14:52.976',NULL);
/*!40000 ALTER TABLE `bom_revisions` ENABLE KEYS */;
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
  PRIMARY KEY (`orderId`,`position`),
  UNIQUE KEY `id` (`id`),
  UNIQUE KEY `number` (`number`),
  CONSTRAINT `cartons_ibfk_1` FOREIGN KEY (`orderId`) REFERENCES `sales_orders` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `cartons` WRITE;
/*!40000 ALTER TABLE `cartons` DISABLE KEYS */;
INSERT INTO `cartons` VALUES ('01a2f238-1e4a-76b7-8ffa-7c9c746a88c2',0,'65788321-0eaa-422e-8d84-5d37d12a0cef','C-NTKDN5JK1',2.5000,0,'[{\"itemId\":\"01a2f238-1974-7358-8d8a-6f207880f681\",\"lotOrSerial\":\"A-LOT\",\"qty\":1}]'),('01a2f238-2129-75ed-80fa-d0a4cd52d991',0,'464c6bd4-6b99-42f1-8c35-6f55ed1bbd6d','C-J4V2370GK',2.5000,0,'[{\"itemId\":\"01a2f238-20d9-7059-b9dd-c48267a38bb3\",\"lotOrSerial\":null,\"qty\":1}]');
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
) ENGINE=InnoDB AUTO_INCREMENT=88 DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `change_feed` WRITE;
/*!40000 ALTER TABLE `change_feed` DISABLE KEYS */;
INSERT INTO `change_feed` VALUES (1,1,NULL,1,'{\"companies\":[\"01a2f238-18c8-7045-b71c-1ac2472fd5ce\"]}',NULL,'2027-01-07 22:14:52.371'),(2,2,NULL,1,'{\"warehouses\":[\"01a2f238-18de-73df-a648-f8edecf682e1\"]}',NULL,'2027-01-07 22:14:52.389'),(3,3,'01a2f238-18de-73df-a648-f8edecf682e1',4,'{\"bins\":[\"01a2f238-18e8-7380-a040-cafb18815f73\",\"01a2f238-18e8-7380-a040-cc0a14da7c4d\",\"01a2f238-18e8-7380-a040-d374aad8be1b\",\"01a2f238-18e8-7380-a040-d7e4f79138ab\"]}',NULL,'2027-01-07 22:14:52.396'),(4,4,NULL,1,'{\"users\":[\"01a2f238-18f1-76a4-9542-e166a555a06d\"]}',NULL,'2027-01-07 22:14:52.402'),(5,5,NULL,1,'{\"items\":[\"01a2f238-1974-7358-8d8a-6f207880f681\"]}',NULL,'2027-01-07 22:14:52.548'),(6,6,NULL,1,'{\"items\":[\"01a2f238-1974-7358-8d8a-6f207880f681\"]}',NULL,'2027-01-07 22:14:52.754'),(7,7,NULL,1,'{\"items\":[\"01a2f238-1a74-709e-b1ac-19d3fab9a0f3\"]}',NULL,'2027-01-07 22:14:52.794'),(8,8,NULL,1,'{\"webhooks\":[\"01a2f238-1a93-77a9-a610-814969780ec8\"]}',NULL,'2027-01-07 22:14:52.825'),(9,9,NULL,1,'{\"items\":[\"01a2f238-1ad4-74dc-8aae-4beb17cbedc0\"]}',NULL,'2027-01-07 22:14:52.888'),(10,10,NULL,1,'{\"bomRevisions\":[\"01a2f238-1aff-739b-a6d2-bb8cafd68098\"]}','[{\"type\":\"bomRevisions.statusChanged\",\"data\":{\"id\":\"01a2f238-1aff-739b-a6d2-bb8cafd68098\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-07 22:14:52.942'),(11,11,NULL,1,'{\"bomRevisions\":[\"01a2f238-1aff-739b-a6d2-bb8cafd68098\"]}','[{\"type\":\"bomRevisions.statusChanged\",\"data\":{\"id\":\"01a2f238-1aff-739b-a6d2-bb8cafd68098\",\"status\":\"released\",\"previousStatus\":\"draft\"}}]','2027-01-07 22:14:52.982'),(12,12,NULL,1,'{\"items\":[\"01a2f238-1a74-709e-b1ac-19d3fab9a0f3\"]}',NULL,'2027-01-07 22:14:52.999'),(13,13,NULL,1,'{\"customers\":[\"01a2f238-1b54-70a3-acc3-7ecd6ad435fd\"]}',NULL,'2027-01-07 22:14:53.014'),(14,14,NULL,1,'{\"customers\":[\"01a2f238-1b54-70a3-acc3-7ecd6ad435fd\"]}',NULL,'2027-01-07 22:14:53.071'),(15,15,NULL,1,'{\"suppliers\":[\"01a2f238-1bba-7114-ae99-ea86bb0e60ba\"]}',NULL,'2027-01-07 22:14:53.120'),(16,16,NULL,1,'{\"suppliers\":[\"01a2f238-1bba-7114-ae99-ea86bb0e60ba\"]}',NULL,'2027-01-07 22:14:53.189'),(17,17,NULL,1,'{\"users\":[\"01a2f238-1c3e-70e9-a927-7e782b1f7d7b\"]}',NULL,'2027-01-07 22:14:53.256'),(18,18,NULL,1,'{\"users\":[\"01a2f238-1c63-719c-a177-40e79aa1a6aa\"]}',NULL,'2027-01-07 22:14:53.286'),(19,19,NULL,1,'{\"webhooks\":[\"01a2f238-1a93-77a9-a610-814969780ec8\"]}',NULL,'2027-01-07 22:14:53.332'),(20,20,NULL,1,'{\"users\":[\"01a2f238-1cc1-71b3-91e9-e8f7a3640f95\"]}',NULL,'2027-01-07 22:14:53.380'),(21,21,'01a2f238-18de-73df-a648-f8edecf682e1',1,'{\"bins\":[\"01a2f238-1cdd-704a-9763-ff6df797754e\"]}',NULL,'2027-01-07 22:14:53.409'),(22,22,'01a2f238-18de-73df-a648-f8edecf682e1',1,'{\"bins\":[\"01a2f238-1cef-748f-ac69-56c05b8c0449\"]}',NULL,'2027-01-07 22:14:53.426'),(23,23,'01a2f238-18de-73df-a648-f8edecf682e1',1,'{\"purchaseOrders\":[\"01a2f238-1d1b-7745-aac1-7dc1a30191b1\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f238-1d1b-7745-aac1-7dc1a30191b1\",\"number\":\"A-PO\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-07 22:14:53.491'),(24,24,'01a2f238-18de-73df-a648-f8edecf682e1',1,'{\"purchaseOrders\":[\"01a2f238-1d1b-7745-aac1-7dc1a30191b1\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f238-1d1b-7745-aac1-7dc1a30191b1\",\"number\":\"A-PO\",\"status\":\"open\",\"previousStatus\":\"draft\"}}]','2027-01-07 22:14:53.542'),(25,25,'01a2f238-18de-73df-a648-f8edecf682e1',1,'{\"purchaseOrders\":[\"01a2f238-1d1b-7745-aac1-7dc1a30191b1\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f238-1d1b-7745-aac1-7dc1a30191b1\",\"number\":\"A-PO\",\"status\":\"received\",\"previousStatus\":\"open\"}}]','2027-01-07 22:14:53.647'),(26,26,'01a2f238-18de-73df-a648-f8edecf682e1',2,'{\"balances\":[\"01a2f238-1974-7358-8d8a-6f207880f681|01a2f238-1cdd-704a-9763-ff6df797754e|A-LOT\"],\"lots\":[\"01a2f238-1974-7358-8d8a-6f207880f681|A-LOT\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f238-1d76-728a-bd23-2940fa2e12ec\",\"type\":\"receipt\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f238-1d1b-7745-aac1-7dc1a30191b1\"}}]','2027-01-07 22:14:53.648'),(27,27,'01a2f238-18de-73df-a648-f8edecf682e1',1,'{\"salesOrders\":[\"01a2f238-1e1f-70ae-bc90-14a7eab8b917\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f238-1e1f-70ae-bc90-14a7eab8b917\",\"number\":\"A-SO\",\"status\":\"open\",\"previousStatus\":null}}]','2027-01-07 22:14:53.733'),(28,28,'01a2f238-18de-73df-a648-f8edecf682e1',1,'{\"salesOrders\":[\"01a2f238-1e4a-76b7-8ffa-7c9c746a88c2\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f238-1e4a-76b7-8ffa-7c9c746a88c2\",\"number\":\"A-PACKED\",\"status\":\"open\",\"previousStatus\":null}}]','2027-01-07 22:14:53.773'),(29,29,'01a2f238-18de-73df-a648-f8edecf682e1',1,'{\"salesOrders\":[\"01a2f238-1e4a-76b7-8ffa-7c9c746a88c2\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f238-1e4a-76b7-8ffa-7c9c746a88c2\",\"number\":\"A-PACKED\",\"status\":\"packing\",\"previousStatus\":\"open\"}}]','2027-01-07 22:14:53.821'),(30,30,'01a2f238-18de-73df-a648-f8edecf682e1',3,'{\"balances\":[\"01a2f238-1974-7358-8d8a-6f207880f681|01a2f238-1cdd-704a-9763-ff6df797754e|A-LOT\",\"01a2f238-1974-7358-8d8a-6f207880f681|01a2f238-18e8-7380-a040-cc0a14da7c4d|A-LOT\"],\"lots\":[\"01a2f238-1974-7358-8d8a-6f207880f681|A-LOT\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f238-1e58-77fa-ad21-1287dac2ca52\",\"type\":\"pick\",\"refType\":\"salesOrder\",\"refId\":\"01a2f238-1e4a-76b7-8ffa-7c9c746a88c2\"}}]','2027-01-07 22:14:53.824'),(31,31,'01a2f238-18de-73df-a648-f8edecf682e1',1,'{\"salesOrders\":[\"01a2f238-1e4a-76b7-8ffa-7c9c746a88c2\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f238-1e4a-76b7-8ffa-7c9c746a88c2\",\"number\":\"A-PACKED\",\"status\":\"packed\",\"previousStatus\":\"packing\"}}]','2027-01-07 22:14:53.856'),(32,32,'01a2f238-18de-73df-a648-f8edecf682e1',0,'{}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f238-1e84-763c-af7e-1a6aecf82b41\",\"type\":\"pack\",\"refType\":\"salesOrder\",\"refId\":\"01a2f238-1e4a-76b7-8ffa-7c9c746a88c2\"}}]','2027-01-07 22:14:53.857'),(33,33,'01a2f238-18de-73df-a648-f8edecf682e1',1,'{\"workOrders\":[\"01a2f238-1eb1-7462-95aa-e8ccec3bf379\"]}','[{\"type\":\"workOrders.statusChanged\",\"data\":{\"id\":\"01a2f238-1eb1-7462-95aa-e8ccec3bf379\",\"number\":\"A-WO\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-07 22:14:53.878'),(34,34,'01a2f238-18de-73df-a648-f8edecf682e1',1,'{\"workOrders\":[\"01a2f238-1eb1-7462-95aa-e8ccec3bf379\"]}','[{\"type\":\"workOrders.statusChanged\",\"data\":{\"id\":\"01a2f238-1eb1-7462-95aa-e8ccec3bf379\",\"number\":\"A-WO\",\"status\":\"released\",\"previousStatus\":\"draft\"}}]','2027-01-07 22:14:53.929'),(35,35,'01a2f238-18de-73df-a648-f8edecf682e1',1,'{\"workOrders\":[\"01a2f238-1eb1-7462-95aa-e8ccec3bf379\"]}','[{\"type\":\"workOrders.statusChanged\",\"data\":{\"id\":\"01a2f238-1eb1-7462-95aa-e8ccec3bf379\",\"number\":\"A-WO\",\"status\":\"in_progress\",\"previousStatus\":\"released\"}}]','2027-01-07 22:14:54.019'),(36,36,'01a2f238-18de-73df-a648-f8edecf682e1',2,'{\"balances\":[\"01a2f238-1974-7358-8d8a-6f207880f681|01a2f238-1cdd-704a-9763-ff6df797754e|A-LOT\"],\"lots\":[\"01a2f238-1974-7358-8d8a-6f207880f681|A-LOT\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f238-1ef4-7787-b7f1-04dd1a75d902\",\"type\":\"issue\",\"refType\":\"workOrder\",\"refId\":\"01a2f238-1eb1-7462-95aa-e8ccec3bf379\"}}]','2027-01-07 22:14:54.024'),(37,37,NULL,1,'{\"opportunities\":[\"01a2f238-1f7c-75c2-957b-92fbb5654935\"]}',NULL,'2027-01-07 22:14:54.082'),(38,38,'01a2f238-18de-73df-a648-f8edecf682e1',1,'{\"quotes\":[\"01a2f238-1fe0-70ca-b18f-0ecf29e64db5\"]}','[{\"type\":\"quotes.statusChanged\",\"data\":{\"id\":\"01a2f238-1fe0-70ca-b18f-0ecf29e64db5\",\"number\":\"Q-00001\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-07 22:14:54.198'),(39,39,'01a2f238-18de-73df-a648-f8edecf682e1',2,'{\"balances\":[\"01a2f238-1ad4-74dc-8aae-4beb17cbedc0|01a2f238-1cdd-704a-9763-ff6df797754e|A-UNIT\"],\"lots\":[\"01a2f238-1ad4-74dc-8aae-4beb17cbedc0|A-UNIT\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f238-202a-759b-b7d4-297e3f1e4c46\",\"type\":\"adjust\",\"refType\":null,\"refId\":null}}]','2027-01-07 22:14:54.313'),(40,40,'01a2f238-18de-73df-a648-f8edecf682e1',1,'{\"rentalUnits\":[\"01a2f238-2080-707d-9278-c82285e53959\"]}',NULL,'2027-01-07 22:14:54.341'),(41,41,'01a2f238-18de-73df-a648-f8edecf682e1',1,'{\"rentalCheckouts\":[\"01a2f238-208a-72e2-a275-6b75024a956f\"]}',NULL,'2027-01-07 22:14:54.386'),(42,42,'01a2f238-18de-73df-a648-f8edecf682e1',1,'{\"rentalUnits\":[\"01a2f238-2080-707d-9278-c82285e53959\"]}',NULL,'2027-01-07 22:14:54.390'),(43,43,'01a2f238-18de-73df-a648-f8edecf682e1',3,'{\"balances\":[\"01a2f238-1ad4-74dc-8aae-4beb17cbedc0|01a2f238-1cdd-704a-9763-ff6df797754e|A-UNIT\",\"01a2f238-1ad4-74dc-8aae-4beb17cbedc0|01a2f238-18e8-7380-a040-d7e4f79138ab|A-UNIT\"],\"lots\":[\"01a2f238-1ad4-74dc-8aae-4beb17cbedc0|A-UNIT\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f238-208a-72e2-a275-6b75024a956f\",\"type\":\"rentalOut\",\"refType\":null,\"refId\":null}}]','2027-01-07 22:14:54.390'),(44,44,NULL,1,'{\"lots\":[\"01a2f238-1974-7358-8d8a-6f207880f681|A-LOT\"]}',NULL,'2027-01-07 22:14:54.405'),(45,45,NULL,1,'{\"items\":[\"01a2f238-20d9-7059-b9dd-c48267a38bb3\"]}',NULL,'2027-01-07 22:14:54.432'),(46,46,'01a2f238-18de-73df-a648-f8edecf682e1',1,'{\"balances\":[\"01a2f238-20d9-7059-b9dd-c48267a38bb3|01a2f238-1cdd-704a-9763-ff6df797754e|\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f238-20ef-7034-87b3-b847940949c0\",\"type\":\"adjust\",\"refType\":null,\"refId\":null}}]','2027-01-07 22:14:54.472'),(47,47,NULL,1,'{\"customers\":[\"01a2f238-2111-70e5-a84a-c8c449480f46\"]}',NULL,'2027-01-07 22:14:54.483'),(48,48,'01a2f238-18de-73df-a648-f8edecf682e1',1,'{\"salesOrders\":[\"01a2f238-2129-75ed-80fa-d0a4cd52d991\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f238-2129-75ed-80fa-d0a4cd52d991\",\"number\":\"SO-00001\",\"status\":\"open\",\"previousStatus\":null}}]','2027-01-07 22:14:54.510'),(49,49,'01a2f238-18de-73df-a648-f8edecf682e1',1,'{\"salesOrders\":[\"01a2f238-2129-75ed-80fa-d0a4cd52d991\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f238-2129-75ed-80fa-d0a4cd52d991\",\"number\":\"SO-00001\",\"status\":\"packing\",\"previousStatus\":\"open\"}}]','2027-01-07 22:14:54.551'),(50,50,'01a2f238-18de-73df-a648-f8edecf682e1',2,'{\"balances\":[\"01a2f238-20d9-7059-b9dd-c48267a38bb3|01a2f238-1cdd-704a-9763-ff6df797754e|\",\"01a2f238-20d9-7059-b9dd-c48267a38bb3|01a2f238-18e8-7380-a040-cc0a14da7c4d|\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f238-2147-71c8-9f64-08e48d9380eb\",\"type\":\"pick\",\"refType\":\"salesOrder\",\"refId\":\"01a2f238-2129-75ed-80fa-d0a4cd52d991\"}}]','2027-01-07 22:14:54.552'),(51,51,'01a2f238-18de-73df-a648-f8edecf682e1',1,'{\"salesOrders\":[\"01a2f238-2129-75ed-80fa-d0a4cd52d991\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f238-2129-75ed-80fa-d0a4cd52d991\",\"number\":\"SO-00001\",\"status\":\"packed\",\"previousStatus\":\"packing\"}}]','2027-01-07 22:14:54.596'),(52,52,'01a2f238-18de-73df-a648-f8edecf682e1',0,'{}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f238-2161-737b-8c40-77ea891a7230\",\"type\":\"pack\",\"refType\":\"salesOrder\",\"refId\":\"01a2f238-2129-75ed-80fa-d0a4cd52d991\"}}]','2027-01-07 22:14:54.605'),(53,53,'01a2f238-18de-73df-a648-f8edecf682e1',2,'{\"salesOrders\":[\"01a2f238-2129-75ed-80fa-d0a4cd52d991\",\"720d40ad-cd1a-5c96-a057-7a41b01416b3\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f238-2129-75ed-80fa-d0a4cd52d991\",\"number\":\"SO-00001\",\"status\":\"shipped\",\"previousStatus\":\"packed\"}},{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"720d40ad-cd1a-5c96-a057-7a41b01416b3\",\"number\":\"SO-00001-B1\",\"status\":\"open\",\"previousStatus\":null}}]','2027-01-07 22:14:54.666'),(54,54,'01a2f238-18de-73df-a648-f8edecf682e1',1,'{\"balances\":[\"01a2f238-20d9-7059-b9dd-c48267a38bb3|01a2f238-18e8-7380-a040-cc0a14da7c4d|\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f238-2191-70a6-ad5a-05b1be25022b\",\"type\":\"shipment\",\"refType\":\"salesOrder\",\"refId\":\"01a2f238-2129-75ed-80fa-d0a4cd52d991\"}}]','2027-01-07 22:14:54.668'),(55,55,'01a2f238-18de-73df-a648-f8edecf682e1',1,'{\"salesOrders\":[\"01a2f238-2129-75ed-80fa-d0a4cd52d991\"]}',NULL,'2027-01-07 22:14:54.790'),(56,56,'01a2f238-18de-73df-a648-f8edecf682e1',1,'{\"balances\":[\"01a2f238-20d9-7059-b9dd-c48267a38bb3|01a2f238-18e8-7380-a040-d374aad8be1b|\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f238-21fc-701f-b6f0-a76e7001c3df\",\"type\":\"return\",\"refType\":\"salesOrder\",\"refId\":\"01a2f238-2129-75ed-80fa-d0a4cd52d991\"}}]','2027-01-07 22:14:54.795'),(57,57,NULL,1,'{\"items\":[\"01a2f238-22d5-7592-a9bb-d132afb337a7\"]}',NULL,'2027-01-07 22:14:54.935'),(58,58,NULL,1,'{\"suppliers\":[\"01a2f238-231b-750f-b006-d9254a506e4d\"]}',NULL,'2027-01-07 22:14:55.008'),(59,59,'01a2f238-18de-73df-a648-f8edecf682e1',1,'{\"purchaseOrders\":[\"01a2f238-2381-700a-a2af-28c2a874bc50\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f238-2381-700a-a2af-28c2a874bc50\",\"number\":\"PO-00001\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-07 22:14:55.115'),(60,60,'01a2f238-18de-73df-a648-f8edecf682e1',1,'{\"purchaseOrders\":[\"01a2f238-2381-700a-a2af-28c2a874bc50\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f238-2381-700a-a2af-28c2a874bc50\",\"number\":\"PO-00001\",\"status\":\"open\",\"previousStatus\":\"draft\"}}]','2027-01-07 22:14:55.223'),(61,61,NULL,1,'{\"items\":[\"01a2f238-2421-76e7-9e39-327790e519cf\"]}',NULL,'2027-01-07 22:14:55.268'),(62,62,NULL,1,'{\"suppliers\":[\"01a2f238-2430-7717-8d0c-9c1ea3716191\"]}',NULL,'2027-01-07 22:14:55.281'),(63,63,'01a2f238-18de-73df-a648-f8edecf682e1',1,'{\"purchaseOrders\":[\"01a2f238-244e-70f0-8bb5-e7a3c6dd2c01\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f238-244e-70f0-8bb5-e7a3c6dd2c01\",\"number\":\"PO-00002\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-07 22:14:55.312'),(64,64,'01a2f238-18de-73df-a648-f8edecf682e1',1,'{\"purchaseOrders\":[\"01a2f238-244e-70f0-8bb5-e7a3c6dd2c01\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f238-244e-70f0-8bb5-e7a3c6dd2c01\",\"number\":\"PO-00002\",\"status\":\"open\",\"previousStatus\":\"draft\"}}]','2027-01-07 22:14:55.351'),(65,65,NULL,1,'{\"items\":[\"01a2f238-24aa-75b1-9c95-347d08793ad2\"]}',NULL,'2027-01-07 22:14:55.405'),(66,66,NULL,1,'{\"suppliers\":[\"01a2f238-24c4-7549-af56-9b852545a3c0\"]}',NULL,'2027-01-07 22:14:55.435'),(67,67,'01a2f238-18de-73df-a648-f8edecf682e1',1,'{\"purchaseOrders\":[\"01a2f238-24f5-70d0-94ad-1afe990ed915\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f238-24f5-70d0-94ad-1afe990ed915\",\"number\":\"PO-00003\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-07 22:14:55.484'),(68,68,'01a2f238-18de-73df-a648-f8edecf682e1',1,'{\"purchaseOrders\":[\"01a2f238-24f5-70d0-94ad-1afe990ed915\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f238-24f5-70d0-94ad-1afe990ed915\",\"number\":\"PO-00003\",\"status\":\"open\",\"previousStatus\":\"draft\"}}]','2027-01-07 22:14:55.537'),(69,69,NULL,1,'{\"items\":[\"01a2f238-2554-72fa-9fc3-a3991a592bc3\"]}',NULL,'2027-01-07 22:14:55.581'),(70,70,NULL,1,'{\"suppliers\":[\"01a2f238-2582-77b2-a653-a4b17a77aa62\"]}',NULL,'2027-01-07 22:14:55.631'),(71,71,'01a2f238-18de-73df-a648-f8edecf682e1',1,'{\"purchaseOrders\":[\"01a2f238-25a5-77f9-a4bd-75b56f936ffa\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f238-25a5-77f9-a4bd-75b56f936ffa\",\"number\":\"PO-00004\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-07 22:14:55.656'),(72,72,'01a2f238-18de-73df-a648-f8edecf682e1',1,'{\"purchaseOrders\":[\"01a2f238-25a5-77f9-a4bd-75b56f936ffa\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f238-25a5-77f9-a4bd-75b56f936ffa\",\"number\":\"PO-00004\",\"status\":\"open\",\"previousStatus\":\"draft\"}}]','2027-01-07 22:14:55.669'),(73,73,NULL,1,'{\"items\":[\"01a2f238-25c2-7217-a92c-1164d127866a\"]}',NULL,'2027-01-07 22:14:55.684'),(74,74,NULL,1,'{\"suppliers\":[\"01a2f238-25df-762f-aee3-f53e9d5f194d\"]}',NULL,'2027-01-07 22:14:55.714'),(75,75,'01a2f238-18de-73df-a648-f8edecf682e1',1,'{\"purchaseOrders\":[\"01a2f238-25ec-7454-816a-f0b68ae9b55c\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f238-25ec-7454-816a-f0b68ae9b55c\",\"number\":\"PO-00005\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-07 22:14:55.728'),(76,76,'01a2f238-18de-73df-a648-f8edecf682e1',1,'{\"purchaseOrders\":[\"01a2f238-25ec-7454-816a-f0b68ae9b55c\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f238-25ec-7454-816a-f0b68ae9b55c\",\"number\":\"PO-00005\",\"status\":\"open\",\"previousStatus\":\"draft\"}}]','2027-01-07 22:14:55.753'),(77,77,NULL,1,'{\"items\":[\"01a2f238-2620-7616-a00e-9922586a1e5b\"]}',NULL,'2027-01-07 22:14:55.781'),(78,78,NULL,1,'{\"suppliers\":[\"01a2f238-2635-735a-b98f-a75b34ae9d3e\"]}',NULL,'2027-01-07 22:14:55.798'),(79,79,'01a2f238-18de-73df-a648-f8edecf682e1',1,'{\"purchaseOrders\":[\"01a2f238-2653-7795-858c-9ff2efcfd822\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f238-2653-7795-858c-9ff2efcfd822\",\"number\":\"PO-00006\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-07 22:14:55.834'),(80,80,'01a2f238-18de-73df-a648-f8edecf682e1',1,'{\"purchaseOrders\":[\"01a2f238-2653-7795-858c-9ff2efcfd822\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f238-2653-7795-858c-9ff2efcfd822\",\"number\":\"PO-00006\",\"status\":\"open\",\"previousStatus\":\"draft\"}}]','2027-01-07 22:14:55.875'),(81,81,NULL,1,'{\"users\":[\"01a2f238-2698-7635-9347-3aa9433d3a35\"]}',NULL,'2027-01-07 22:14:55.901'),(82,NULL,'01a2f238-18de-73df-a648-f8edecf682e1',1,'{\"purchaseOrders\":[\"01a2f238-25ec-7454-816a-f0b68ae9b55c\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f238-25ec-7454-816a-f0b68ae9b55c\",\"number\":\"PO-00005\",\"status\":\"partial\",\"previousStatus\":\"open\"}}]','2027-01-07 22:14:56.332'),(83,NULL,'01a2f238-18de-73df-a648-f8edecf682e1',1,'{\"balances\":[\"01a2f238-25c2-7217-a92c-1164d127866a|01a2f238-18e8-7380-a040-cafb18815f73|\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f238-27ff-71e3-a69c-050188c85679\",\"type\":\"receipt\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f238-25ec-7454-816a-f0b68ae9b55c\"}}]','2027-01-07 22:14:56.333'),(84,NULL,'01a2f238-18de-73df-a648-f8edecf682e1',1,'{\"purchaseOrders\":[\"01a2f238-25a5-77f9-a4bd-75b56f936ffa\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f238-25a5-77f9-a4bd-75b56f936ffa\",\"number\":\"PO-00004\",\"status\":\"partial\",\"previousStatus\":\"open\"}}]','2027-01-07 22:14:56.371'),(85,NULL,'01a2f238-18de-73df-a648-f8edecf682e1',1,'{\"balances\":[\"01a2f238-2554-72fa-9fc3-a3991a592bc3|01a2f238-18e8-7380-a040-cafb18815f73|\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f238-285c-72aa-9ce4-9d766721196b\",\"type\":\"receipt\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f238-25a5-77f9-a4bd-75b56f936ffa\"}}]','2027-01-07 22:14:56.371'),(86,NULL,'01a2f238-18de-73df-a648-f8edecf682e1',1,'{\"purchaseOrders\":[\"01a2f238-244e-70f0-8bb5-e7a3c6dd2c01\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f238-244e-70f0-8bb5-e7a3c6dd2c01\",\"number\":\"PO-00002\",\"status\":\"received\",\"previousStatus\":\"open\"}}]','2027-01-07 22:14:56.421'),(87,NULL,'01a2f238-18de-73df-a648-f8edecf682e1',1,'{\"balances\":[\"01a2f238-2421-76e7-9e39-327790e519cf|01a2f238-18e8-7380-a040-cafb18815f73|\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f238-2883-727e-b7a0-ad38bcdc86bc\",\"type\":\"receipt\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f238-244e-70f0-8bb5-e7a3c6dd2c01\"}}]','2027-01-07 22:14:56.422');
/*!40000 ALTER TABLE `change_feed` ENABLE KEYS */;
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
  PRIMARY KEY (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `companies` WRITE;
/*!40000 ALTER TABLE `companies` DISABLE KEYS */;
INSERT INTO `companies` VALUES ('01a2f238-18c8-7045-b71c-1ac2472fd5ce',1,'2027-01-07 22:14:52.360','2027-01-07 22:14:52.360','North warehouse','USD',NULL,NULL,NULL);
/*!40000 ALTER TABLE `companies` ENABLE KEYS */;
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
INSERT INTO `counters` VALUES ('barcodes',0),('bom_revisions',0),('changeFeed',81),('managers',0),('purchase_orders',6),('quotes',1),('sales_orders',1);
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
  PRIMARY KEY (`id`),
  UNIQUE KEY `externalId` (`externalId`),
  KEY `name` (`name`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `customers` WRITE;
/*!40000 ALTER TABLE `customers` DISABLE KEYS */;
INSERT INTO `customers` VALUES ('01a2f238-1b54-70a3-acc3-7ecd6ad435fd',2,'2027-01-07 22:14:53.012','2027-01-07 22:14:53.063','Confidential Ltd',NULL,'buyer@customer.test',NULL,NULL,0),('01a2f238-2111-70e5-a84a-c8c449480f46',1,'2027-01-07 22:14:54.481','2027-01-07 22:14:54.481','Customer-004',NULL,NULL,NULL,NULL,0);
/*!40000 ALTER TABLE `customers` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `discarded_stock_txns`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `discarded_stock_txns` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `userId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `payload` mediumtext COLLATE utf8mb4_unicode_ci NOT NULL,
  `error` text COLLATE utf8mb4_unicode_ci,
  `discardedAt` datetime(3) NOT NULL,
  `reviewedById` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  PRIMARY KEY (`id`),
  KEY `warehouseId` (`warehouseId`,`discardedAt`),
  KEY `userId` (`userId`),
  KEY `reviewedById` (`reviewedById`),
  CONSTRAINT `discarded_stock_txns_ibfk_1` FOREIGN KEY (`userId`) REFERENCES `users` (`id`),
  CONSTRAINT `discarded_stock_txns_ibfk_2` FOREIGN KEY (`reviewedById`) REFERENCES `users` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `discarded_stock_txns` WRITE;
/*!40000 ALTER TABLE `discarded_stock_txns` DISABLE KEYS */;
INSERT INTO `discarded_stock_txns` VALUES ('21028f68-3610-470e-b627-fd636fdcdc5c','01a2f238-18de-73df-a648-f8edecf682e1','01a2f238-18f1-76a4-9542-e166a555a06d','{\"refId\":\"01a2f238-1d1b-7745-aac1-7dc1a30191b1\",\"lines\":[{\"itemId\":\"01a2f238-1974-7358-8d8a-6f207880f681\",\"fromBinId\":\"01a2f238-1cdd-704a-9763-ff6df797754e\",\"toBinId\":\"01a2f238-1cdd-704a-9763-ff6df797754e\",\"lotOrSerial\":\"A-LOT\",\"qty\":10}],\"id\":\"21028f68-3610-470e-b627-fd636fdcdc5c\",\"type\":\"receipt\",\"refNumber\":null}',NULL,'2027-01-07 22:14:53.690',NULL);
/*!40000 ALTER TABLE `discarded_stock_txns` ENABLE KEYS */;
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
INSERT INTO `item_barcodes` VALUES ('01a2f238-20d9-7059-b9dd-c48267a38bb3',0,'CASE',12.0000);
/*!40000 ALTER TABLE `item_barcodes` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `item_valuations`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `item_valuations` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `qty` decimal(18,4) NOT NULL,
  `stockValue` decimal(18,4) NOT NULL,
  PRIMARY KEY (`id`),
  CONSTRAINT `item_valuations_chk_1` CHECK ((`qty` >= 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `item_valuations` WRITE;
/*!40000 ALTER TABLE `item_valuations` DISABLE KEYS */;
INSERT INTO `item_valuations` VALUES ('01a2f238-1974-7358-8d8a-6f207880f681',9.0000,6580.7100),('01a2f238-1ad4-74dc-8aae-4beb17cbedc0',1.0000,731.1900),('01a2f238-20d9-7059-b9dd-c48267a38bb3',1.0000,0.0000),('01a2f238-2421-76e7-9e39-327790e519cf',5.0000,0.0000),('01a2f238-2554-72fa-9fc3-a3991a592bc3',1.0000,0.0000),('01a2f238-25c2-7217-a92c-1164d127866a',1.0000,0.0000);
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
  PRIMARY KEY (`id`),
  UNIQUE KEY `skuKey` (`skuKey`),
  UNIQUE KEY `barcode` (`barcode`),
  UNIQUE KEY `rfidEpc` (`rfidEpc`),
  KEY `items_search` (`deleted`,`sku`,`id`,`name`,`barcode`),
  KEY `supplierId` (`supplierId`),
  CONSTRAINT `items_ibfk_1` FOREIGN KEY (`supplierId`) REFERENCES `suppliers` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `items` WRITE;
/*!40000 ALTER TABLE `items` DISABLE KEYS */;
INSERT INTO `items` VALUES ('01a2f238-1974-7358-8d8a-6f207880f681',2,'2027-01-07 22:14:52.532','2027-01-07 22:14:52.747','PART','PART','Part','PART',NULL,'EA','lot',0.0000,731.1900,862.4300,NULL,0,0,0),('01a2f238-1a74-709e-b1ac-19d3fab9a0f3',2,'2027-01-07 22:14:52.788','2027-01-07 22:14:52.989','ITEM-001','ITEM-001','Part ITEM-001','ITEM-001',NULL,'EA','lot',0.0000,0.0000,0.0000,NULL,0,1,0),('01a2f238-1ad4-74dc-8aae-4beb17cbedc0',1,'2027-01-07 22:14:52.884','2027-01-07 22:14:52.884','ITEM-002','ITEM-002','Part ITEM-002','ITEM-002',NULL,'EA','serial',0.0000,731.1900,862.4300,NULL,0,0,0),('01a2f238-20d9-7059-b9dd-c48267a38bb3',1,'2027-01-07 22:14:54.425','2027-01-07 22:14:54.425','ITEM-003','ITEM-003','Part ITEM-003','ITEM-003',NULL,'EA','none',0.0000,0.0000,0.0000,NULL,0,0,0),('01a2f238-22d5-7592-a9bb-d132afb337a7',1,'2027-01-07 22:14:54.933','2027-01-07 22:14:54.933','pending','PENDING','Part pending','pending',NULL,'EA','none',0.0000,0.0000,0.0000,NULL,0,0,0),('01a2f238-2421-76e7-9e39-327790e519cf',1,'2027-01-07 22:14:55.264','2027-01-07 22:14:55.264','synced','SYNCED','Part synced','synced',NULL,'EA','none',0.0000,0.0000,0.0000,NULL,0,0,0),('01a2f238-24aa-75b1-9c95-347d08793ad2',1,'2027-01-07 22:14:55.401','2027-01-07 22:14:55.401','held','HELD','Part held','held',NULL,'EA','none',0.0000,0.0000,0.0000,NULL,0,0,0),('01a2f238-2554-72fa-9fc3-a3991a592bc3',1,'2027-01-07 22:14:55.572','2027-01-07 22:14:55.572','rejected','REJECTED','Part rejected','rejected',NULL,'EA','none',0.0000,0.0000,0.0000,NULL,0,0,0),('01a2f238-25c2-7217-a92c-1164d127866a',1,'2027-01-07 22:14:55.682','2027-01-07 22:14:55.682','discarded','DISCARDED','Part discarded','discarded',NULL,'EA','none',0.0000,0.0000,0.0000,NULL,0,0,0),('01a2f238-2620-7616-a00e-9922586a1e5b',1,'2027-01-07 22:14:55.776','2027-01-07 22:14:55.776','draft','DRAFT','Part draft','draft',NULL,'EA','none',0.0000,0.0000,0.0000,NULL,0,0,0);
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
) ENGINE=InnoDB AUTO_INCREMENT=12 DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `knex_migrations` WRITE;
/*!40000 ALTER TABLE `knex_migrations` DISABLE KEYS */;
INSERT INTO `knex_migrations` VALUES (1,'010_accounts.js',1,'2027-01-07 22:14:48'),(2,'020_master_data.js',1,'2027-01-07 22:14:48'),(3,'030_orders.js',1,'2027-01-07 22:14:48'),(4,'040_ledger.js',1,'2027-01-07 22:14:48'),(5,'045_import_progress.js',1,'2027-01-07 22:14:49'),(6,'045_replica_pins.js',1,'2027-01-07 22:14:49'),(7,'050_sales.js',1,'2027-01-07 22:14:49'),(8,'060_production.js',1,'2027-01-07 22:14:49'),(9,'070_rentals.js',1,'2027-01-07 22:14:49'),(10,'080_integrations.js',1,'2027-01-07 22:14:49'),(11,'085_value_totals.js',1,'2027-01-07 22:14:49');
/*!40000 ALTER TABLE `knex_migrations` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `knex_migrations_lock`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `knex_migrations_lock` (
  `index` int unsigned NOT NULL AUTO_INCREMENT,
  `is_locked` int DEFAULT NULL,
  PRIMARY KEY (`index`)
) ENGINE=InnoDB AUTO_INCREMENT=2 DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `knex_migrations_lock` WRITE;
/*!40000 ALTER TABLE `knex_migrations_lock` DISABLE KEYS */;
INSERT INTO `knex_migrations_lock` VALUES (1,0);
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
  PRIMARY KEY (`id`),
  KEY `txnId` (`txnId`),
  KEY `ledger_entries_item` (`itemId`,`warehouseId`),
  KEY `ledger_entries_lot` (`itemId`,`lotOrSerial`),
  KEY `ledger_entries_ref` (`refId`,`type`),
  KEY `postedAt` (`postedAt`,`valueChange`),
  KEY `fromBinId` (`fromBinId`),
  KEY `toBinId` (`toBinId`),
  CONSTRAINT `ledger_entries_ibfk_1` FOREIGN KEY (`itemId`) REFERENCES `items` (`id`),
  CONSTRAINT `ledger_entries_ibfk_2` FOREIGN KEY (`fromBinId`) REFERENCES `bins` (`id`),
  CONSTRAINT `ledger_entries_ibfk_3` FOREIGN KEY (`toBinId`) REFERENCES `bins` (`id`),
  CONSTRAINT `ledger_entries_chk_1` CHECK ((`qty` > 0))
) ENGINE=InnoDB AUTO_INCREMENT=13 DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `ledger_entries` WRITE;
/*!40000 ALTER TABLE `ledger_entries` DISABLE KEYS */;
INSERT INTO `ledger_entries` VALUES (1,'01a2f238-1d76-728a-bd23-2940fa2e12ec','receipt','01a2f238-18de-73df-a648-f8edecf682e1','01a2f238-1974-7358-8d8a-6f207880f681','A-LOT',NULL,'01a2f238-1cdd-704a-9763-ff6df797754e',10.0000,731.1900,7311.9000,'purchaseOrder','01a2f238-1d1b-7745-aac1-7dc1a30191b1','01a2f238-1d0e-703f-b8dc-63fb29f38573','01a2f238-18f1-76a4-9542-e166a555a06d','2027-01-07 22:14:53.627','2027-01-07 22:14:53.627'),(2,'01a2f238-1e58-77fa-ad21-1287dac2ca52','pick','01a2f238-18de-73df-a648-f8edecf682e1','01a2f238-1974-7358-8d8a-6f207880f681','A-LOT','01a2f238-1cdd-704a-9763-ff6df797754e','01a2f238-18e8-7380-a040-cc0a14da7c4d',1.0000,731.1900,0.0000,'salesOrder','01a2f238-1e4a-76b7-8ffa-7c9c746a88c2',NULL,'01a2f238-18f1-76a4-9542-e166a555a06d','2027-01-07 22:14:53.800','2027-01-07 22:14:53.800'),(3,'01a2f238-1ef4-7787-b7f1-04dd1a75d902','issue','01a2f238-18de-73df-a648-f8edecf682e1','01a2f238-1974-7358-8d8a-6f207880f681','A-LOT','01a2f238-1cdd-704a-9763-ff6df797754e',NULL,1.0000,731.1900,-731.1900,'workOrder','01a2f238-1eb1-7462-95aa-e8ccec3bf379',NULL,'01a2f238-18f1-76a4-9542-e166a555a06d','2027-01-07 22:14:53.979','2027-01-07 22:14:53.979'),(4,'01a2f238-202a-759b-b7d4-297e3f1e4c46','adjust','01a2f238-18de-73df-a648-f8edecf682e1','01a2f238-1ad4-74dc-8aae-4beb17cbedc0','A-UNIT',NULL,'01a2f238-1cdd-704a-9763-ff6df797754e',1.0000,731.1900,731.1900,NULL,NULL,NULL,'01a2f238-18f1-76a4-9542-e166a555a06d','2027-01-07 22:14:54.303','2027-01-07 22:14:54.303'),(5,'01a2f238-208a-72e2-a275-6b75024a956f','rentalOut','01a2f238-18de-73df-a648-f8edecf682e1','01a2f238-1ad4-74dc-8aae-4beb17cbedc0','A-UNIT','01a2f238-1cdd-704a-9763-ff6df797754e','01a2f238-18e8-7380-a040-d7e4f79138ab',1.0000,731.1900,0.0000,NULL,NULL,NULL,'01a2f238-18f1-76a4-9542-e166a555a06d','2027-01-07 22:14:54.378','2027-01-07 22:14:54.378'),(6,'01a2f238-20ef-7034-87b3-b847940949c0','adjust','01a2f238-18de-73df-a648-f8edecf682e1','01a2f238-20d9-7059-b9dd-c48267a38bb3','',NULL,'01a2f238-1cdd-704a-9763-ff6df797754e',1.0000,0.0000,0.0000,NULL,NULL,NULL,'01a2f238-18f1-76a4-9542-e166a555a06d','2027-01-07 22:14:54.463','2027-01-07 22:14:54.463'),(7,'01a2f238-2147-71c8-9f64-08e48d9380eb','pick','01a2f238-18de-73df-a648-f8edecf682e1','01a2f238-20d9-7059-b9dd-c48267a38bb3','','01a2f238-1cdd-704a-9763-ff6df797754e','01a2f238-18e8-7380-a040-cc0a14da7c4d',1.0000,0.0000,0.0000,'salesOrder','01a2f238-2129-75ed-80fa-d0a4cd52d991',NULL,'01a2f238-18f1-76a4-9542-e166a555a06d','2027-01-07 22:14:54.545','2027-01-07 22:14:54.545'),(8,'01a2f238-2191-70a6-ad5a-05b1be25022b','shipment','01a2f238-18de-73df-a648-f8edecf682e1','01a2f238-20d9-7059-b9dd-c48267a38bb3','','01a2f238-18e8-7380-a040-cc0a14da7c4d',NULL,1.0000,0.0000,0.0000,'salesOrder','01a2f238-2129-75ed-80fa-d0a4cd52d991','01a2f238-211f-7426-8f12-4c6ebfa165f7','01a2f238-18f1-76a4-9542-e166a555a06d','2027-01-07 22:14:54.646','2027-01-07 22:14:54.646'),(9,'01a2f238-21fc-701f-b6f0-a76e7001c3df','return','01a2f238-18de-73df-a648-f8edecf682e1','01a2f238-20d9-7059-b9dd-c48267a38bb3','',NULL,'01a2f238-18e8-7380-a040-d374aad8be1b',1.0000,0.0000,0.0000,'salesOrder','01a2f238-2129-75ed-80fa-d0a4cd52d991','01a2f238-211f-7426-8f12-4c6ebfa165f7','01a2f238-18f1-76a4-9542-e166a555a06d','2027-01-07 22:14:54.769','2027-01-07 22:14:54.769'),(10,'01a2f238-27ff-71e3-a69c-050188c85679','receipt','01a2f238-18de-73df-a648-f8edecf682e1','01a2f238-25c2-7217-a92c-1164d127866a','',NULL,'01a2f238-18e8-7380-a040-cafb18815f73',1.0000,0.0000,0.0000,'purchaseOrder','01a2f238-25ec-7454-816a-f0b68ae9b55c','01a2f238-25e8-77b0-bd26-c90eb9c0e055','01a2f238-18f1-76a4-9542-e166a555a06d','2027-01-07 22:14:56.303','2027-01-07 22:14:56.303'),(11,'01a2f238-285c-72aa-9ce4-9d766721196b','receipt','01a2f238-18de-73df-a648-f8edecf682e1','01a2f238-2554-72fa-9fc3-a3991a592bc3','',NULL,'01a2f238-18e8-7380-a040-cafb18815f73',1.0000,0.0000,0.0000,'purchaseOrder','01a2f238-25a5-77f9-a4bd-75b56f936ffa','01a2f238-25a2-7161-81d6-b4652daa48dc','01a2f238-18f1-76a4-9542-e166a555a06d','2027-01-07 22:14:56.365','2027-01-07 22:14:56.365'),(12,'01a2f238-2883-727e-b7a0-ad38bcdc86bc','receipt','01a2f238-18de-73df-a648-f8edecf682e1','01a2f238-2421-76e7-9e39-327790e519cf','',NULL,'01a2f238-18e8-7380-a040-cafb18815f73',5.0000,0.0000,0.0000,'purchaseOrder','01a2f238-244e-70f0-8bb5-e7a3c6dd2c01','01a2f238-243e-757c-bad4-c11e4839e1f3','01a2f238-2698-7635-9347-3aa9433d3a35','2027-01-07 22:14:56.387','2027-01-07 22:14:56.404');
/*!40000 ALTER TABLE `ledger_entries` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `ledger_value_totals`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `ledger_value_totals` (
  `startsAt` datetime(3) NOT NULL,
  `inValue` decimal(24,4) NOT NULL,
  `outValue` decimal(24,4) NOT NULL,
  PRIMARY KEY (`startsAt`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `ledger_value_totals` WRITE;
/*!40000 ALTER TABLE `ledger_value_totals` DISABLE KEYS */;
/*!40000 ALTER TABLE `ledger_value_totals` ENABLE KEYS */;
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
INSERT INTO `lot_events` VALUES (1,'01a2f238-1ad4-74dc-8aae-4beb17cbedc0','A-UNIT','enrol','{}','01a2f238-18f1-76a4-9542-e166a555a06d','2027-01-07 22:14:54.334'),(2,'01a2f238-1974-7358-8d8a-6f207880f681','A-LOT','hold','{\"reason\":\"Inspection\"}','01a2f238-18f1-76a4-9542-e166a555a06d','2027-01-07 22:14:54.404');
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
  PRIMARY KEY (`itemId`,`lotOrSerial`),
  KEY `lotOrSerial` (`lotOrSerial`),
  KEY `expiryDate` (`expiryDate`),
  KEY `heldAt` (`heldAt`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `lots` WRITE;
/*!40000 ALTER TABLE `lots` DISABLE KEYS */;
INSERT INTO `lots` VALUES ('01a2f238-1974-7358-8d8a-6f207880f681','A-LOT',NULL,'Inspection','01a2f238-18f1-76a4-9542-e166a555a06d','2027-01-07 22:14:54.402','[{\"originId\":\"01a2f238-1974-7358-8d8a-6f207880f681|A-LOT\",\"holdReason\":\"Inspection\",\"heldById\":\"01a2f238-18f1-76a4-9542-e166a555a06d\",\"heldAt\":\"2027-01-07T22:14:54.402Z\"}]'),('01a2f238-1ad4-74dc-8aae-4beb17cbedc0','A-UNIT',NULL,NULL,NULL,NULL,NULL);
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
  CONSTRAINT `opportunities_ibfk_1` FOREIGN KEY (`customerId`) REFERENCES `customers` (`id`),
  CONSTRAINT `opportunities_ibfk_2` FOREIGN KEY (`ownerId`) REFERENCES `users` (`id`),
  CONSTRAINT `opportunities_chk_1` CHECK ((`amount` >= 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `opportunities` WRITE;
/*!40000 ALTER TABLE `opportunities` DISABLE KEYS */;
INSERT INTO `opportunities` VALUES ('01a2f238-1f7c-75c2-957b-92fbb5654935',1,'2027-01-07 22:14:54.076','2027-01-07 22:14:54.076','A deal','A-EXT','01a2f238-1b54-70a3-acc3-7ecd6ad435fd','01a2f238-1cc1-71b3-91e9-e8f7a3640f95','Prospecting','open',862.4300,NULL);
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
  PRIMARY KEY (`opportunityId`,`position`),
  KEY `itemId` (`itemId`),
  CONSTRAINT `opportunity_lines_ibfk_1` FOREIGN KEY (`opportunityId`) REFERENCES `opportunities` (`id`) ON DELETE CASCADE,
  CONSTRAINT `opportunity_lines_ibfk_2` FOREIGN KEY (`itemId`) REFERENCES `items` (`id`),
  CONSTRAINT `opportunity_lines_chk_1` CHECK ((`qty` > 0)),
  CONSTRAINT `opportunity_lines_chk_2` CHECK ((`price` >= 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `opportunity_lines` WRITE;
/*!40000 ALTER TABLE `opportunity_lines` DISABLE KEYS */;
INSERT INTO `opportunity_lines` VALUES ('01a2f238-1f7c-75c2-957b-92fbb5654935',0,'01a2f238-1974-7358-8d8a-6f207880f681',1.0000,862.4300);
/*!40000 ALTER TABLE `opportunity_lines` ENABLE KEYS */;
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
INSERT INTO `purchase_order_lines` VALUES ('01a2f238-1d1b-7745-aac1-7dc1a30191b1',0,'01a2f238-1d0e-703f-b8dc-63fb29f38573','01a2f238-1974-7358-8d8a-6f207880f681',10.0000,10.0000,NULL,731.1900),('01a2f238-2381-700a-a2af-28c2a874bc50',0,'01a2f238-236c-7003-aa61-04be9f728cf5','01a2f238-22d5-7592-a9bb-d132afb337a7',5.0000,0.0000,NULL,0.0000),('01a2f238-244e-70f0-8bb5-e7a3c6dd2c01',0,'01a2f238-243e-757c-bad4-c11e4839e1f3','01a2f238-2421-76e7-9e39-327790e519cf',5.0000,5.0000,NULL,0.0000),('01a2f238-24f5-70d0-94ad-1afe990ed915',0,'01a2f238-24f2-75c0-a581-15262acd0a85','01a2f238-24aa-75b1-9c95-347d08793ad2',1.0000,0.0000,NULL,0.0000),('01a2f238-25a5-77f9-a4bd-75b56f936ffa',0,'01a2f238-25a2-7161-81d6-b4652daa48dc','01a2f238-2554-72fa-9fc3-a3991a592bc3',5.0000,1.0000,NULL,0.0000),('01a2f238-25ec-7454-816a-f0b68ae9b55c',0,'01a2f238-25e8-77b0-bd26-c90eb9c0e055','01a2f238-25c2-7217-a92c-1164d127866a',5.0000,1.0000,NULL,0.0000),('01a2f238-2653-7795-858c-9ff2efcfd822',0,'01a2f238-264f-744a-a732-f7c9fca3aa77','01a2f238-2620-7616-a00e-9922586a1e5b',5.0000,0.0000,NULL,0.0000);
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
  PRIMARY KEY (`id`),
  UNIQUE KEY `number` (`number`),
  KEY `warehouseId` (`warehouseId`,`status`),
  KEY `purchase_orders_search` (`warehouseId`,`createdAt`,`id`,`status`,`number`,`supplierId`),
  KEY `supplierId` (`supplierId`),
  CONSTRAINT `purchase_orders_ibfk_1` FOREIGN KEY (`warehouseId`) REFERENCES `warehouses` (`id`),
  CONSTRAINT `purchase_orders_ibfk_2` FOREIGN KEY (`supplierId`) REFERENCES `suppliers` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `purchase_orders` WRITE;
/*!40000 ALTER TABLE `purchase_orders` DISABLE KEYS */;
INSERT INTO `purchase_orders` VALUES ('01a2f238-1d1b-7745-aac1-7dc1a30191b1',3,'2027-01-07 22:14:53.467','2027-01-07 22:14:53.642','A-PO','01a2f238-18de-73df-a648-f8edecf682e1','01a2f238-1bba-7114-ae99-ea86bb0e60ba','received',NULL),('01a2f238-2381-700a-a2af-28c2a874bc50',2,'2027-01-07 22:14:55.105','2027-01-07 22:14:55.219','PO-00001','01a2f238-18de-73df-a648-f8edecf682e1','01a2f238-231b-750f-b006-d9254a506e4d','open',NULL),('01a2f238-244e-70f0-8bb5-e7a3c6dd2c01',3,'2027-01-07 22:14:55.310','2027-01-07 22:14:56.415','PO-00002','01a2f238-18de-73df-a648-f8edecf682e1','01a2f238-2430-7717-8d0c-9c1ea3716191','received',NULL),('01a2f238-24f5-70d0-94ad-1afe990ed915',2,'2027-01-07 22:14:55.477','2027-01-07 22:14:55.529','PO-00003','01a2f238-18de-73df-a648-f8edecf682e1','01a2f238-24c4-7549-af56-9b852545a3c0','open',NULL),('01a2f238-25a5-77f9-a4bd-75b56f936ffa',3,'2027-01-07 22:14:55.653','2027-01-07 22:14:56.367','PO-00004','01a2f238-18de-73df-a648-f8edecf682e1','01a2f238-2582-77b2-a653-a4b17a77aa62','partial',NULL),('01a2f238-25ec-7454-816a-f0b68ae9b55c',3,'2027-01-07 22:14:55.724','2027-01-07 22:14:56.316','PO-00005','01a2f238-18de-73df-a648-f8edecf682e1','01a2f238-25df-762f-aee3-f53e9d5f194d','partial',NULL),('01a2f238-2653-7795-858c-9ff2efcfd822',2,'2027-01-07 22:14:55.827','2027-01-07 22:14:55.868','PO-00006','01a2f238-18de-73df-a648-f8edecf682e1','01a2f238-2635-735a-b98f-a75b34ae9d3e','open',NULL);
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
INSERT INTO `quote_lines` VALUES ('01a2f238-1fe0-70ca-b18f-0ecf29e64db5',0,'01a2f238-1fb8-7082-adf9-98272691897d','01a2f238-1974-7358-8d8a-6f207880f681',1.0000,862.4300);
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
INSERT INTO `quote_revisions` VALUES ('01a2f238-1fe0-70ca-b18f-0ecf29e64db5',1,'{\"customerId\":\"01a2f238-1b54-70a3-acc3-7ecd6ad435fd\",\"customerName\":\"Confidential Ltd\",\"shipTo\":null,\"discountPct\":0,\"total\":862.43,\"lines\":[{\"itemId\":\"01a2f238-1974-7358-8d8a-6f207880f681\",\"qty\":1,\"unitPrice\":862.43,\"id\":\"01a2f238-1fb8-7082-adf9-98272691897d\",\"sku\":\"PART\",\"itemName\":\"Part\",\"uom\":\"EA\"}]}','[]','Sam Okafor','2027-01-07 22:14:54.176');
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
  PRIMARY KEY (`id`),
  UNIQUE KEY `number` (`number`),
  UNIQUE KEY `salesOrderId` (`salesOrderId`),
  KEY `warehouseId` (`warehouseId`,`status`,`createdAt`),
  KEY `quotes_search` (`warehouseId`,`createdAt`,`id`,`status`,`number`,`customerId`,`customerReference`,`opportunityId`),
  KEY `customerId` (`customerId`),
  KEY `opportunityId` (`opportunityId`),
  CONSTRAINT `quotes_ibfk_1` FOREIGN KEY (`warehouseId`) REFERENCES `warehouses` (`id`),
  CONSTRAINT `quotes_ibfk_2` FOREIGN KEY (`customerId`) REFERENCES `customers` (`id`),
  CONSTRAINT `quotes_ibfk_3` FOREIGN KEY (`opportunityId`) REFERENCES `opportunities` (`id`),
  CONSTRAINT `quotes_ibfk_4` FOREIGN KEY (`salesOrderId`) REFERENCES `sales_orders` (`id`),
  CONSTRAINT `quotes_chk_1` CHECK ((`discountPct` between 0 and 100))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `quotes` WRITE;
/*!40000 ALTER TABLE `quotes` DISABLE KEYS */;
INSERT INTO `quotes` VALUES ('01a2f238-1fe0-70ca-b18f-0ecf29e64db5',1,'2027-01-07 22:14:54.176','2027-01-07 22:14:54.176','Q-00001','01a2f238-18de-73df-a648-f8edecf682e1','01a2f238-1b54-70a3-acc3-7ecd6ad435fd','01a2f238-1f7c-75c2-957b-92fbb5654935',NULL,1,'draft',NULL,NULL,NULL,0.0000,862.4300,NULL);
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
  PRIMARY KEY (`id`),
  KEY `recordId` (`recordId`)
) ENGINE=InnoDB AUTO_INCREMENT=77 DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `record_history` WRITE;
/*!40000 ALTER TABLE `record_history` DISABLE KEYS */;
INSERT INTO `record_history` VALUES (1,'companies','01a2f238-18c8-7045-b71c-1ac2472fd5ce',1,'created','[]',NULL,'2027-01-07 22:14:52.360'),(2,'warehouses','01a2f238-18de-73df-a648-f8edecf682e1',1,'created','[]',NULL,'2027-01-07 22:14:52.382'),(3,'bins','01a2f238-18e8-7380-a040-cafb18815f73',1,'created','[]',NULL,'2027-01-07 22:14:52.392'),(4,'bins','01a2f238-18e8-7380-a040-cc0a14da7c4d',1,'created','[]',NULL,'2027-01-07 22:14:52.392'),(5,'bins','01a2f238-18e8-7380-a040-d374aad8be1b',1,'created','[]',NULL,'2027-01-07 22:14:52.392'),(6,'bins','01a2f238-18e8-7380-a040-d7e4f79138ab',1,'created','[]',NULL,'2027-01-07 22:14:52.392'),(7,'users','01a2f238-18f1-76a4-9542-e166a555a06d',1,'created','[]',NULL,'2027-01-07 22:14:52.401'),(8,'items','01a2f238-1974-7358-8d8a-6f207880f681',1,'created','[]','Maren Holt','2027-01-07 22:14:52.532'),(9,'items','01a2f238-1974-7358-8d8a-6f207880f681',2,'updated','[{\"field\":\"unitCost\",\"oldValue\":0,\"newValue\":731.19},{\"field\":\"unitPrice\",\"oldValue\":0,\"newValue\":862.43}]','Maren Holt','2027-01-07 22:14:52.747'),(10,'items','01a2f238-1a74-709e-b1ac-19d3fab9a0f3',1,'created','[]','Maren Holt','2027-01-07 22:14:52.788'),(11,'webhooks','01a2f238-1a93-77a9-a610-814969780ec8',1,'created','[]','Maren Holt','2027-01-07 22:14:52.819'),(12,'items','01a2f238-1ad4-74dc-8aae-4beb17cbedc0',1,'created','[]','Maren Holt','2027-01-07 22:14:52.884'),(13,'bomRevisions','01a2f238-1aff-739b-a6d2-bb8cafd68098',1,'created','[]','Maren Holt','2027-01-07 22:14:52.927'),(14,'bomRevisions','01a2f238-1aff-739b-a6d2-bb8cafd68098',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"released\"},{\"field\":\"releasedAt\",\"oldValue\":null,\"newValue\":\"2027-01-07T22:14:52.976Z\"}]','Maren Holt','2027-01-07 22:14:52.977'),(15,'items','01a2f238-1a74-709e-b1ac-19d3fab9a0f3',2,'updated','[{\"field\":\"currentRevision\",\"oldValue\":0,\"newValue\":1}]','Maren Holt','2027-01-07 22:14:52.989'),(16,'customers','01a2f238-1b54-70a3-acc3-7ecd6ad435fd',1,'created','[]','Maren Holt','2027-01-07 22:14:53.012'),(17,'customers','01a2f238-1b54-70a3-acc3-7ecd6ad435fd',2,'updated','[{\"field\":\"email\",\"oldValue\":null,\"newValue\":\"buyer@customer.test\"}]','Maren Holt','2027-01-07 22:14:53.063'),(18,'suppliers','01a2f238-1bba-7114-ae99-ea86bb0e60ba',1,'created','[]','Maren Holt','2027-01-07 22:14:53.114'),(19,'suppliers','01a2f238-1bba-7114-ae99-ea86bb0e60ba',2,'updated','[{\"field\":\"email\",\"oldValue\":null,\"newValue\":\"seller@supplier.test\"}]','Maren Holt','2027-01-07 22:14:53.182'),(20,'users','01a2f238-1c3e-70e9-a927-7e782b1f7d7b',1,'created','[]','Maren Holt','2027-01-07 22:14:53.246'),(21,'users','01a2f238-1c63-719c-a177-40e79aa1a6aa',1,'created','[]','Maren Holt','2027-01-07 22:14:53.283'),(22,'webhooks','01a2f238-1a93-77a9-a610-814969780ec8',2,'updated','[{\"field\":\"active\",\"oldValue\":true,\"newValue\":false}]','Maren Holt','2027-01-07 22:14:53.328'),(23,'users','01a2f238-1cc1-71b3-91e9-e8f7a3640f95',1,'created','[]','Maren Holt','2027-01-07 22:14:53.377'),(24,'bins','01a2f238-1cdd-704a-9763-ff6df797754e',1,'created','[]','Maren Holt','2027-01-07 22:14:53.405'),(25,'bins','01a2f238-1cef-748f-ac69-56c05b8c0449',1,'created','[]','Maren Holt','2027-01-07 22:14:53.423'),(26,'purchaseOrders','01a2f238-1d1b-7745-aac1-7dc1a30191b1',1,'created','[]','Maren Holt','2027-01-07 22:14:53.467'),(27,'purchaseOrders','01a2f238-1d1b-7745-aac1-7dc1a30191b1',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"open\"}]','Maren Holt','2027-01-07 22:14:53.539'),(28,'purchaseOrders','01a2f238-1d1b-7745-aac1-7dc1a30191b1',3,'updated','[{\"field\":\"status\",\"oldValue\":\"open\",\"newValue\":\"received\"},{\"line\":\"PART\",\"field\":\"qtyReceived\",\"oldValue\":0,\"newValue\":10}]','Maren Holt','2027-01-07 22:14:53.642'),(29,'salesOrders','01a2f238-1e1f-70ae-bc90-14a7eab8b917',1,'created','[]','Maren Holt','2027-01-07 22:14:53.727'),(30,'salesOrders','01a2f238-1e4a-76b7-8ffa-7c9c746a88c2',1,'created','[]','Maren Holt','2027-01-07 22:14:53.770'),(31,'salesOrders','01a2f238-1e4a-76b7-8ffa-7c9c746a88c2',2,'updated','[{\"field\":\"status\",\"oldValue\":\"open\",\"newValue\":\"packing\"},{\"field\":\"pickerName\",\"oldValue\":null,\"newValue\":\"Maren Holt\"},{\"line\":\"PART\",\"field\":\"qtyPicked\",\"oldValue\":0,\"newValue\":1}]','Maren Holt','2027-01-07 22:14:53.817'),(32,'salesOrders','01a2f238-1e4a-76b7-8ffa-7c9c746a88c2',3,'updated','[{\"field\":\"status\",\"oldValue\":\"packing\",\"newValue\":\"packed\"}]','Maren Holt','2027-01-07 22:14:53.853'),(33,'workOrders','01a2f238-1eb1-7462-95aa-e8ccec3bf379',1,'created','[]','Maren Holt','2027-01-07 22:14:53.873'),(34,'workOrders','01a2f238-1eb1-7462-95aa-e8ccec3bf379',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"released\"},{\"field\":\"revision\",\"oldValue\":null,\"newValue\":1},{\"line\":\"PART\",\"field\":\"qtyPer\",\"oldValue\":null,\"newValue\":1},{\"line\":\"PART\",\"field\":\"qtyRequired\",\"oldValue\":null,\"newValue\":10}]','Maren Holt','2027-01-07 22:14:53.921'),(35,'workOrders','01a2f238-1eb1-7462-95aa-e8ccec3bf379',3,'updated','[{\"field\":\"status\",\"oldValue\":\"released\",\"newValue\":\"in_progress\"},{\"field\":\"issuedCost\",\"oldValue\":0,\"newValue\":731.19},{\"line\":\"PART\",\"field\":\"qtyIssued\",\"oldValue\":0,\"newValue\":1}]','Maren Holt','2027-01-07 22:14:53.995'),(36,'opportunities','01a2f238-1f7c-75c2-957b-92fbb5654935',1,'created','[]','Sam Okafor','2027-01-07 22:14:54.076'),(37,'quotes','01a2f238-1fe0-70ca-b18f-0ecf29e64db5',1,'created','[]','Sam Okafor','2027-01-07 22:14:54.176'),(38,'rentalUnits','01a2f238-2080-707d-9278-c82285e53959',1,'created','[]','Maren Holt','2027-01-07 22:14:54.336'),(39,'rentalCheckouts','01a2f238-208a-72e2-a275-6b75024a956f',1,'created','[]','Maren Holt','2027-01-07 22:14:54.383'),(40,'rentalUnits','01a2f238-2080-707d-9278-c82285e53959',2,'updated','[{\"field\":\"state\",\"oldValue\":\"available\",\"newValue\":\"rented\"},{\"field\":\"rentalType\",\"oldValue\":null,\"newValue\":\"rental\"},{\"field\":\"dueDate\",\"oldValue\":null,\"newValue\":\"2999-01-01\"},{\"field\":\"customerName\",\"oldValue\":null,\"newValue\":\"Confidential Ltd\"}]','Maren Holt','2027-01-07 22:14:54.387'),(41,'items','01a2f238-20d9-7059-b9dd-c48267a38bb3',1,'created','[]','Maren Holt','2027-01-07 22:14:54.425'),(42,'customers','01a2f238-2111-70e5-a84a-c8c449480f46',1,'created','[]','Maren Holt','2027-01-07 22:14:54.481'),(43,'salesOrders','01a2f238-2129-75ed-80fa-d0a4cd52d991',1,'created','[]','Maren Holt','2027-01-07 22:14:54.505'),(44,'salesOrders','01a2f238-2129-75ed-80fa-d0a4cd52d991',2,'updated','[{\"field\":\"status\",\"oldValue\":\"open\",\"newValue\":\"packing\"},{\"field\":\"pickerName\",\"oldValue\":null,\"newValue\":\"Maren Holt\"},{\"line\":\"ITEM-003\",\"field\":\"qtyPicked\",\"oldValue\":0,\"newValue\":1},{\"line\":\"ITEM-003\",\"field\":\"shortReason\",\"oldValue\":null,\"newValue\":\"Not enough in stock\"}]','Maren Holt','2027-01-07 22:14:54.548'),(45,'salesOrders','01a2f238-2129-75ed-80fa-d0a4cd52d991',3,'updated','[{\"field\":\"status\",\"oldValue\":\"packing\",\"newValue\":\"packed\"}]','Maren Holt','2027-01-07 22:14:54.592'),(46,'salesOrders','01a2f238-2129-75ed-80fa-d0a4cd52d991',4,'updated','[{\"field\":\"status\",\"oldValue\":\"packed\",\"newValue\":\"shipped\"},{\"field\":\"carrier\",\"oldValue\":null,\"newValue\":\"UPS\"},{\"field\":\"trackingNo\",\"oldValue\":null,\"newValue\":\"1Z-005\"},{\"field\":\"shippedAt\",\"oldValue\":null,\"newValue\":\"2027-01-07T22:14:54.646Z\"}]','Maren Holt','2027-01-07 22:14:54.657'),(47,'salesOrders','720d40ad-cd1a-5c96-a057-7a41b01416b3',1,'created','[]','Maren Holt','2027-01-07 22:14:54.657'),(48,'salesOrders','01a2f238-2129-75ed-80fa-d0a4cd52d991',5,'updated','[]','Maren Holt','2027-01-07 22:14:54.782'),(49,'items','01a2f238-22d5-7592-a9bb-d132afb337a7',1,'created','[]','Maren Holt','2027-01-07 22:14:54.933'),(50,'suppliers','01a2f238-231b-750f-b006-d9254a506e4d',1,'created','[]','Maren Holt','2027-01-07 22:14:55.003'),(51,'purchaseOrders','01a2f238-2381-700a-a2af-28c2a874bc50',1,'created','[]','Maren Holt','2027-01-07 22:14:55.105'),(52,'purchaseOrders','01a2f238-2381-700a-a2af-28c2a874bc50',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"open\"}]','Maren Holt','2027-01-07 22:14:55.219'),(53,'items','01a2f238-2421-76e7-9e39-327790e519cf',1,'created','[]','Maren Holt','2027-01-07 22:14:55.264'),(54,'suppliers','01a2f238-2430-7717-8d0c-9c1ea3716191',1,'created','[]','Maren Holt','2027-01-07 22:14:55.280'),(55,'purchaseOrders','01a2f238-244e-70f0-8bb5-e7a3c6dd2c01',1,'created','[]','Maren Holt','2027-01-07 22:14:55.310'),(56,'purchaseOrders','01a2f238-244e-70f0-8bb5-e7a3c6dd2c01',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"open\"}]','Maren Holt','2027-01-07 22:14:55.334'),(57,'items','01a2f238-24aa-75b1-9c95-347d08793ad2',1,'created','[]','Maren Holt','2027-01-07 22:14:55.401'),(58,'suppliers','01a2f238-24c4-7549-af56-9b852545a3c0',1,'created','[]','Maren Holt','2027-01-07 22:14:55.428'),(59,'purchaseOrders','01a2f238-24f5-70d0-94ad-1afe990ed915',1,'created','[]','Maren Holt','2027-01-07 22:14:55.477'),(60,'purchaseOrders','01a2f238-24f5-70d0-94ad-1afe990ed915',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"open\"}]','Maren Holt','2027-01-07 22:14:55.529'),(61,'items','01a2f238-2554-72fa-9fc3-a3991a592bc3',1,'created','[]','Maren Holt','2027-01-07 22:14:55.572'),(62,'suppliers','01a2f238-2582-77b2-a653-a4b17a77aa62',1,'created','[]','Maren Holt','2027-01-07 22:14:55.618'),(63,'purchaseOrders','01a2f238-25a5-77f9-a4bd-75b56f936ffa',1,'created','[]','Maren Holt','2027-01-07 22:14:55.653'),(64,'purchaseOrders','01a2f238-25a5-77f9-a4bd-75b56f936ffa',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"open\"}]','Maren Holt','2027-01-07 22:14:55.666'),(65,'items','01a2f238-25c2-7217-a92c-1164d127866a',1,'created','[]','Maren Holt','2027-01-07 22:14:55.682'),(66,'suppliers','01a2f238-25df-762f-aee3-f53e9d5f194d',1,'created','[]','Maren Holt','2027-01-07 22:14:55.711'),(67,'purchaseOrders','01a2f238-25ec-7454-816a-f0b68ae9b55c',1,'created','[]','Maren Holt','2027-01-07 22:14:55.724'),(68,'purchaseOrders','01a2f238-25ec-7454-816a-f0b68ae9b55c',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"open\"}]','Maren Holt','2027-01-07 22:14:55.750'),(69,'items','01a2f238-2620-7616-a00e-9922586a1e5b',1,'created','[]','Maren Holt','2027-01-07 22:14:55.776'),(70,'suppliers','01a2f238-2635-735a-b98f-a75b34ae9d3e',1,'created','[]','Maren Holt','2027-01-07 22:14:55.797'),(71,'purchaseOrders','01a2f238-2653-7795-858c-9ff2efcfd822',1,'created','[]','Maren Holt','2027-01-07 22:14:55.827'),(72,'purchaseOrders','01a2f238-2653-7795-858c-9ff2efcfd822',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"open\"}]','Maren Holt','2027-01-07 22:14:55.868'),(73,'users','01a2f238-2698-7635-9347-3aa9433d3a35',1,'created','[]','Maren Holt','2027-01-07 22:14:55.896'),(74,'purchaseOrders','01a2f238-25ec-7454-816a-f0b68ae9b55c',3,'updated','[{\"field\":\"status\",\"oldValue\":\"open\",\"newValue\":\"partial\"},{\"line\":\"discarded\",\"field\":\"qtyReceived\",\"oldValue\":0,\"newValue\":1}]','Maren Holt','2027-01-07 22:14:56.316'),(75,'purchaseOrders','01a2f238-25a5-77f9-a4bd-75b56f936ffa',3,'updated','[{\"field\":\"status\",\"oldValue\":\"open\",\"newValue\":\"partial\"},{\"line\":\"rejected\",\"field\":\"qtyReceived\",\"oldValue\":0,\"newValue\":1}]','Maren Holt','2027-01-07 22:14:56.367'),(76,'purchaseOrders','01a2f238-244e-70f0-8bb5-e7a3c6dd2c01',3,'updated','[{\"field\":\"status\",\"oldValue\":\"open\",\"newValue\":\"received\"},{\"line\":\"synced\",\"field\":\"qtyReceived\",\"oldValue\":0,\"newValue\":5}]','Oscar Reyes','2027-01-07 22:14:56.415');
/*!40000 ALTER TABLE `record_history` ENABLE KEYS */;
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
  PRIMARY KEY (`id`),
  KEY `warehouseId` (`warehouseId`),
  KEY `customerId` (`customerId`),
  CONSTRAINT `rental_checkouts_ibfk_1` FOREIGN KEY (`warehouseId`) REFERENCES `warehouses` (`id`),
  CONSTRAINT `rental_checkouts_ibfk_2` FOREIGN KEY (`customerId`) REFERENCES `customers` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `rental_checkouts` WRITE;
/*!40000 ALTER TABLE `rental_checkouts` DISABLE KEYS */;
INSERT INTO `rental_checkouts` VALUES ('01a2f238-208a-72e2-a275-6b75024a956f',1,'2027-01-07 22:14:54.383','2027-01-07 22:14:54.383','01a2f238-18de-73df-a648-f8edecf682e1','01a2f238-1b54-70a3-acc3-7ecd6ad435fd','rental','2999-01-01',NULL,'[{\"itemId\":\"01a2f238-1ad4-74dc-8aae-4beb17cbedc0\",\"serial\":\"A-UNIT\",\"conditionNote\":null,\"warrantyEnd\":null,\"subscriptionEnd\":null}]');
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
  PRIMARY KEY (`id`),
  UNIQUE KEY `serial` (`serial`),
  KEY `itemId` (`itemId`,`serial`),
  KEY `warehouseId` (`warehouseId`,`dueDate`),
  KEY `customerId` (`customerId`),
  CONSTRAINT `rental_units_ibfk_1` FOREIGN KEY (`itemId`) REFERENCES `items` (`id`),
  CONSTRAINT `rental_units_ibfk_2` FOREIGN KEY (`warehouseId`) REFERENCES `warehouses` (`id`),
  CONSTRAINT `rental_units_ibfk_3` FOREIGN KEY (`customerId`) REFERENCES `customers` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `rental_units` WRITE;
/*!40000 ALTER TABLE `rental_units` DISABLE KEYS */;
INSERT INTO `rental_units` VALUES ('01a2f238-2080-707d-9278-c82285e53959',2,'2027-01-07 22:14:54.336','2027-01-07 22:14:54.387','01a2f238-1ad4-74dc-8aae-4beb17cbedc0','A-UNIT','01a2f238-18de-73df-a648-f8edecf682e1','rented','01a2f238-208a-72e2-a275-6b75024a956f','01a2f238-1b54-70a3-acc3-7ecd6ad435fd','rental','2999-01-01','01a2f238-1cdd-704a-9763-ff6df797754e',NULL,NULL,NULL);
/*!40000 ALTER TABLE `rental_units` ENABLE KEYS */;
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
DROP TABLE IF EXISTS `sales_order_allocations`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `sales_order_allocations` (
  `orderId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `position` int NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `lotOrSerial` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `fromBinId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `qty` decimal(18,4) NOT NULL,
  PRIMARY KEY (`orderId`,`position`),
  CONSTRAINT `sales_order_allocations_ibfk_1` FOREIGN KEY (`orderId`) REFERENCES `sales_orders` (`id`) ON DELETE CASCADE,
  CONSTRAINT `sales_order_allocations_chk_1` CHECK ((`qty` > 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `sales_order_allocations` WRITE;
/*!40000 ALTER TABLE `sales_order_allocations` DISABLE KEYS */;
INSERT INTO `sales_order_allocations` VALUES ('01a2f238-1e4a-76b7-8ffa-7c9c746a88c2',0,'01a2f238-1974-7358-8d8a-6f207880f681','A-LOT','01a2f238-1cdd-704a-9763-ff6df797754e',1.0000),('01a2f238-2129-75ed-80fa-d0a4cd52d991',0,'01a2f238-20d9-7059-b9dd-c48267a38bb3','','01a2f238-1cdd-704a-9763-ff6df797754e',1.0000);
/*!40000 ALTER TABLE `sales_order_allocations` ENABLE KEYS */;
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
  PRIMARY KEY (`orderId`,`position`),
  UNIQUE KEY `id` (`id`),
  KEY `itemId` (`itemId`),
  CONSTRAINT `sales_order_lines_ibfk_1` FOREIGN KEY (`orderId`) REFERENCES `sales_orders` (`id`) ON DELETE CASCADE,
  CONSTRAINT `sales_order_lines_ibfk_2` FOREIGN KEY (`itemId`) REFERENCES `items` (`id`),
  CONSTRAINT `sales_order_lines_chk_1` CHECK ((`qtyOrdered` > 0)),
  CONSTRAINT `sales_order_lines_chk_2` CHECK ((`qtyPicked` between 0 and `qtyOrdered`))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `sales_order_lines` WRITE;
/*!40000 ALTER TABLE `sales_order_lines` DISABLE KEYS */;
INSERT INTO `sales_order_lines` VALUES ('01a2f238-1e1f-70ae-bc90-14a7eab8b917',0,'01a2f238-1e12-724d-a38a-b0b3fbf234a4','01a2f238-1974-7358-8d8a-6f207880f681',10.0000,0.0000,862.4300,NULL),('01a2f238-1e4a-76b7-8ffa-7c9c746a88c2',0,'01a2f238-1e46-7187-a905-e24e6e1c2cab','01a2f238-1974-7358-8d8a-6f207880f681',1.0000,1.0000,862.4300,NULL),('01a2f238-2129-75ed-80fa-d0a4cd52d991',0,'01a2f238-211f-7426-8f12-4c6ebfa165f7','01a2f238-20d9-7059-b9dd-c48267a38bb3',2.0000,1.0000,0.0000,'Not enough in stock'),('720d40ad-cd1a-5c96-a057-7a41b01416b3',0,'5fa2f106-5dbf-5fe7-a0b4-52cafd90f772','01a2f238-20d9-7059-b9dd-c48267a38bb3',1.0000,0.0000,0.0000,NULL);
/*!40000 ALTER TABLE `sales_order_lines` ENABLE KEYS */;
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
INSERT INTO `sales_order_returns` VALUES ('01a2f238-2129-75ed-80fa-d0a4cd52d991',0,'01a2f238-20d9-7059-b9dd-c48267a38bb3','',1.0000);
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
  PRIMARY KEY (`id`),
  UNIQUE KEY `number` (`number`),
  UNIQUE KEY `quoteId` (`quoteId`),
  UNIQUE KEY `backorderOfId` (`backorderOfId`),
  UNIQUE KEY `externalId` (`externalId`),
  KEY `warehouseId` (`warehouseId`,`status`,`dueDate`),
  KEY `sales_orders_search` (`warehouseId`,`createdAt`,`id`,`status`,`number`,`customerId`,`customerReference`,`trackingNo`),
  KEY `shippedAt` (`shippedAt`),
  KEY `customerId` (`customerId`),
  CONSTRAINT `sales_orders_ibfk_1` FOREIGN KEY (`warehouseId`) REFERENCES `warehouses` (`id`),
  CONSTRAINT `sales_orders_ibfk_2` FOREIGN KEY (`customerId`) REFERENCES `customers` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `sales_orders` WRITE;
/*!40000 ALTER TABLE `sales_orders` DISABLE KEYS */;
INSERT INTO `sales_orders` VALUES ('01a2f238-1e1f-70ae-bc90-14a7eab8b917',1,'2027-01-07 22:14:53.727','2027-01-07 22:14:53.727','A-SO','01a2f238-18de-73df-a648-f8edecf682e1','01a2f238-1b54-70a3-acc3-7ecd6ad435fd',NULL,NULL,'A-EXT','open',NULL,NULL,NULL,0.0000,NULL,NULL,NULL,NULL,NULL),('01a2f238-1e4a-76b7-8ffa-7c9c746a88c2',3,'2027-01-07 22:14:53.770','2027-01-07 22:14:53.853','A-PACKED','01a2f238-18de-73df-a648-f8edecf682e1','01a2f238-1b54-70a3-acc3-7ecd6ad435fd',NULL,NULL,NULL,'packed',NULL,NULL,NULL,0.0000,NULL,'Maren Holt',NULL,NULL,NULL),('01a2f238-2129-75ed-80fa-d0a4cd52d991',5,'2027-01-07 22:14:54.505','2027-01-07 22:14:54.782','SO-00001','01a2f238-18de-73df-a648-f8edecf682e1','01a2f238-2111-70e5-a84a-c8c449480f46',NULL,NULL,NULL,'shipped',NULL,NULL,NULL,0.0000,NULL,'Maren Holt','UPS','1Z-005','2027-01-07 22:14:54.646'),('720d40ad-cd1a-5c96-a057-7a41b01416b3',1,'2027-01-07 22:14:54.657','2027-01-07 22:14:54.657','SO-00001-B1','01a2f238-18de-73df-a648-f8edecf682e1','01a2f238-2111-70e5-a84a-c8c449480f46',NULL,'01a2f238-2129-75ed-80fa-d0a4cd52d991',NULL,'open',NULL,NULL,NULL,0.0000,NULL,NULL,NULL,NULL,NULL);
/*!40000 ALTER TABLE `sales_orders` ENABLE KEYS */;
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
DROP TABLE IF EXISTS `stock_balances`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `stock_balances` (
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `lotOrSerial` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `binId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `qty` decimal(18,4) NOT NULL,
  PRIMARY KEY (`itemId`,`lotOrSerial`,`binId`),
  KEY `binId` (`binId`),
  CONSTRAINT `stock_balances_chk_1` CHECK ((`qty` > 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `stock_balances` WRITE;
/*!40000 ALTER TABLE `stock_balances` DISABLE KEYS */;
INSERT INTO `stock_balances` VALUES ('01a2f238-1974-7358-8d8a-6f207880f681','A-LOT','01a2f238-18e8-7380-a040-cc0a14da7c4d','01a2f238-18de-73df-a648-f8edecf682e1',1.0000),('01a2f238-1974-7358-8d8a-6f207880f681','A-LOT','01a2f238-1cdd-704a-9763-ff6df797754e','01a2f238-18de-73df-a648-f8edecf682e1',8.0000),('01a2f238-1ad4-74dc-8aae-4beb17cbedc0','A-UNIT','01a2f238-18e8-7380-a040-d7e4f79138ab','01a2f238-18de-73df-a648-f8edecf682e1',1.0000),('01a2f238-20d9-7059-b9dd-c48267a38bb3','','01a2f238-18e8-7380-a040-d374aad8be1b','01a2f238-18de-73df-a648-f8edecf682e1',1.0000),('01a2f238-2421-76e7-9e39-327790e519cf','','01a2f238-18e8-7380-a040-cafb18815f73','01a2f238-18de-73df-a648-f8edecf682e1',5.0000),('01a2f238-2554-72fa-9fc3-a3991a592bc3','','01a2f238-18e8-7380-a040-cafb18815f73','01a2f238-18de-73df-a648-f8edecf682e1',1.0000),('01a2f238-25c2-7217-a92c-1164d127866a','','01a2f238-18e8-7380-a040-cafb18815f73','01a2f238-18de-73df-a648-f8edecf682e1',1.0000);
/*!40000 ALTER TABLE `stock_balances` ENABLE KEYS */;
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
  PRIMARY KEY (`id`),
  KEY `warehouseId` (`warehouseId`,`status`,`postedAt`),
  KEY `warehouseId_2` (`warehouseId`,`type`,`status`,`postedAt`),
  KEY `refId` (`refId`),
  KEY `userId` (`userId`),
  KEY `decidedById` (`decidedById`),
  CONSTRAINT `stock_txns_ibfk_1` FOREIGN KEY (`userId`) REFERENCES `users` (`id`),
  CONSTRAINT `stock_txns_ibfk_2` FOREIGN KEY (`decidedById`) REFERENCES `users` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `stock_txns` WRITE;
/*!40000 ALTER TABLE `stock_txns` DISABLE KEYS */;
INSERT INTO `stock_txns` VALUES ('01a2f238-1d76-728a-bd23-2940fa2e12ec','receipt','posted','01a2f238-18de-73df-a648-f8edecf682e1','01a2f238-18f1-76a4-9542-e166a555a06d','purchaseOrder','01a2f238-1d1b-7745-aac1-7dc1a30191b1','{\"id\":\"01a2f238-1d76-728a-bd23-2940fa2e12ec\",\"type\":\"receipt\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f238-1d1b-7745-aac1-7dc1a30191b1\",\"lines\":[{\"itemId\":\"01a2f238-1974-7358-8d8a-6f207880f681\",\"lotOrSerial\":\"A-LOT\",\"qty\":10,\"toBinId\":\"01a2f238-1cdd-704a-9763-ff6df797754e\"}],\"warehouseId\":\"01a2f238-18de-73df-a648-f8edecf682e1\"}','2027-01-07 22:14:53.627','2027-01-07 22:14:53.627',NULL,NULL,NULL),('01a2f238-1dd7-746b-b2de-9175b2fc40be','receipt','held','01a2f238-18de-73df-a648-f8edecf682e1','01a2f238-18f1-76a4-9542-e166a555a06d','purchaseOrder','01a2f238-1d1b-7745-aac1-7dc1a30191b1','{\"id\":\"01a2f238-1dd7-746b-b2de-9175b2fc40be\",\"type\":\"receipt\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f238-1d1b-7745-aac1-7dc1a30191b1\",\"lines\":[{\"itemId\":\"01a2f238-1974-7358-8d8a-6f207880f681\",\"lotOrSerial\":\"A-LOT\",\"qty\":10,\"toBinId\":\"01a2f238-1cdd-704a-9763-ff6df797754e\"}],\"requestApproval\":true,\"warehouseId\":\"01a2f238-18de-73df-a648-f8edecf682e1\"}','2027-01-07 22:14:53.668','2027-01-07 22:14:53.668',NULL,NULL,NULL),('01a2f238-1e58-77fa-ad21-1287dac2ca52','pick','posted','01a2f238-18de-73df-a648-f8edecf682e1','01a2f238-18f1-76a4-9542-e166a555a06d','salesOrder','01a2f238-1e4a-76b7-8ffa-7c9c746a88c2','{\"id\":\"01a2f238-1e58-77fa-ad21-1287dac2ca52\",\"type\":\"pick\",\"refType\":\"salesOrder\",\"refId\":\"01a2f238-1e4a-76b7-8ffa-7c9c746a88c2\",\"lines\":[{\"itemId\":\"01a2f238-1974-7358-8d8a-6f207880f681\",\"lotOrSerial\":\"A-LOT\",\"qty\":1,\"fromBinId\":\"01a2f238-1cdd-704a-9763-ff6df797754e\"}],\"completesStage\":true,\"shortReasons\":[{\"itemId\":\"01a2f238-1974-7358-8d8a-6f207880f681\",\"reason\":\"Not enough in stock\"}],\"warehouseId\":\"01a2f238-18de-73df-a648-f8edecf682e1\"}','2027-01-07 22:14:53.800','2027-01-07 22:14:53.800',NULL,NULL,NULL),('01a2f238-1e84-763c-af7e-1a6aecf82b41','pack','posted','01a2f238-18de-73df-a648-f8edecf682e1','01a2f238-18f1-76a4-9542-e166a555a06d','salesOrder','01a2f238-1e4a-76b7-8ffa-7c9c746a88c2','{\"id\":\"01a2f238-1e84-763c-af7e-1a6aecf82b41\",\"type\":\"pack\",\"refType\":\"salesOrder\",\"refId\":\"01a2f238-1e4a-76b7-8ffa-7c9c746a88c2\",\"carton\":{\"id\":\"65788321-0eaa-422e-8d84-5d37d12a0cef\",\"weightKg\":2.5},\"lines\":[{\"itemId\":\"01a2f238-1974-7358-8d8a-6f207880f681\",\"lotOrSerial\":\"A-LOT\",\"qty\":1}],\"completesStage\":true,\"warehouseId\":\"01a2f238-18de-73df-a648-f8edecf682e1\"}','2027-01-07 22:14:53.848','2027-01-07 22:14:53.848',NULL,NULL,NULL),('01a2f238-1ef4-7787-b7f1-04dd1a75d902','issue','posted','01a2f238-18de-73df-a648-f8edecf682e1','01a2f238-18f1-76a4-9542-e166a555a06d','workOrder','01a2f238-1eb1-7462-95aa-e8ccec3bf379','{\"id\":\"01a2f238-1ef4-7787-b7f1-04dd1a75d902\",\"type\":\"issue\",\"refType\":\"workOrder\",\"refId\":\"01a2f238-1eb1-7462-95aa-e8ccec3bf379\",\"lines\":[{\"itemId\":\"01a2f238-1974-7358-8d8a-6f207880f681\",\"lotOrSerial\":\"A-LOT\",\"qty\":1,\"fromBinId\":\"01a2f238-1cdd-704a-9763-ff6df797754e\"}],\"warehouseId\":\"01a2f238-18de-73df-a648-f8edecf682e1\"}','2027-01-07 22:14:53.979','2027-01-07 22:14:53.979',NULL,NULL,NULL),('01a2f238-202a-759b-b7d4-297e3f1e4c46','adjust','posted','01a2f238-18de-73df-a648-f8edecf682e1','01a2f238-18f1-76a4-9542-e166a555a06d',NULL,NULL,'{\"id\":\"01a2f238-202a-759b-b7d4-297e3f1e4c46\",\"type\":\"adjust\",\"warehouseId\":\"01a2f238-18de-73df-a648-f8edecf682e1\",\"reason\":\"Opening stock\",\"lines\":[{\"itemId\":\"01a2f238-1ad4-74dc-8aae-4beb17cbedc0\",\"lotOrSerial\":\"A-UNIT\",\"qty\":1,\"toBinId\":\"01a2f238-1cdd-704a-9763-ff6df797754e\"}]}','2027-01-07 22:14:54.303','2027-01-07 22:14:54.303',NULL,NULL,NULL),('01a2f238-208a-72e2-a275-6b75024a956f','rentalOut','posted','01a2f238-18de-73df-a648-f8edecf682e1','01a2f238-18f1-76a4-9542-e166a555a06d',NULL,NULL,'{\"id\":\"01a2f238-208a-72e2-a275-6b75024a956f\",\"type\":\"rentalOut\",\"customerId\":\"01a2f238-1b54-70a3-acc3-7ecd6ad435fd\",\"rentalType\":\"rental\",\"dueDate\":\"2999-01-01\",\"lines\":[{\"itemId\":\"01a2f238-1ad4-74dc-8aae-4beb17cbedc0\",\"lotOrSerial\":\"A-UNIT\",\"qty\":1}],\"warehouseId\":\"01a2f238-18de-73df-a648-f8edecf682e1\"}','2027-01-07 22:14:54.378','2027-01-07 22:14:54.378',NULL,NULL,NULL),('01a2f238-20ef-7034-87b3-b847940949c0','adjust','posted','01a2f238-18de-73df-a648-f8edecf682e1','01a2f238-18f1-76a4-9542-e166a555a06d',NULL,NULL,'{\"id\":\"01a2f238-20ef-7034-87b3-b847940949c0\",\"type\":\"adjust\",\"reason\":\"Opening stock\",\"lines\":[{\"itemId\":\"01a2f238-20d9-7059-b9dd-c48267a38bb3\",\"qty\":1,\"toBinId\":\"01a2f238-1cdd-704a-9763-ff6df797754e\"}],\"warehouseId\":\"01a2f238-18de-73df-a648-f8edecf682e1\"}','2027-01-07 22:14:54.463','2027-01-07 22:14:54.463',NULL,NULL,NULL),('01a2f238-2147-71c8-9f64-08e48d9380eb','pick','posted','01a2f238-18de-73df-a648-f8edecf682e1','01a2f238-18f1-76a4-9542-e166a555a06d','salesOrder','01a2f238-2129-75ed-80fa-d0a4cd52d991','{\"id\":\"01a2f238-2147-71c8-9f64-08e48d9380eb\",\"type\":\"pick\",\"refType\":\"salesOrder\",\"refId\":\"01a2f238-2129-75ed-80fa-d0a4cd52d991\",\"lines\":[{\"itemId\":\"01a2f238-20d9-7059-b9dd-c48267a38bb3\",\"qty\":1,\"fromBinId\":\"01a2f238-1cdd-704a-9763-ff6df797754e\"}],\"completesStage\":true,\"shortReasons\":[{\"itemId\":\"01a2f238-20d9-7059-b9dd-c48267a38bb3\",\"reason\":\"Not enough in stock\"}],\"warehouseId\":\"01a2f238-18de-73df-a648-f8edecf682e1\"}','2027-01-07 22:14:54.545','2027-01-07 22:14:54.545',NULL,NULL,NULL),('01a2f238-2161-737b-8c40-77ea891a7230','pack','posted','01a2f238-18de-73df-a648-f8edecf682e1','01a2f238-18f1-76a4-9542-e166a555a06d','salesOrder','01a2f238-2129-75ed-80fa-d0a4cd52d991','{\"id\":\"01a2f238-2161-737b-8c40-77ea891a7230\",\"type\":\"pack\",\"refType\":\"salesOrder\",\"refId\":\"01a2f238-2129-75ed-80fa-d0a4cd52d991\",\"carton\":{\"id\":\"464c6bd4-6b99-42f1-8c35-6f55ed1bbd6d\",\"weightKg\":2.5},\"lines\":[{\"itemId\":\"01a2f238-20d9-7059-b9dd-c48267a38bb3\",\"qty\":1}],\"completesStage\":true,\"warehouseId\":\"01a2f238-18de-73df-a648-f8edecf682e1\"}','2027-01-07 22:14:54.590','2027-01-07 22:14:54.590',NULL,NULL,NULL),('01a2f238-2191-70a6-ad5a-05b1be25022b','shipment','posted','01a2f238-18de-73df-a648-f8edecf682e1','01a2f238-18f1-76a4-9542-e166a555a06d','salesOrder','01a2f238-2129-75ed-80fa-d0a4cd52d991','{\"id\":\"01a2f238-2191-70a6-ad5a-05b1be25022b\",\"type\":\"shipment\",\"refType\":\"salesOrder\",\"refId\":\"01a2f238-2129-75ed-80fa-d0a4cd52d991\",\"carrier\":\"UPS\",\"trackingNo\":\"1Z-005\",\"createBackorder\":true,\"warehouseId\":\"01a2f238-18de-73df-a648-f8edecf682e1\"}','2027-01-07 22:14:54.646','2027-01-07 22:14:54.646',NULL,NULL,NULL),('01a2f238-21fc-701f-b6f0-a76e7001c3df','return','posted','01a2f238-18de-73df-a648-f8edecf682e1','01a2f238-18f1-76a4-9542-e166a555a06d','salesOrder','01a2f238-2129-75ed-80fa-d0a4cd52d991','{\"id\":\"01a2f238-21fc-701f-b6f0-a76e7001c3df\",\"type\":\"return\",\"refType\":\"salesOrder\",\"refId\":\"01a2f238-2129-75ed-80fa-d0a4cd52d991\",\"lines\":[{\"itemId\":\"01a2f238-20d9-7059-b9dd-c48267a38bb3\",\"qty\":1}],\"warehouseId\":\"01a2f238-18de-73df-a648-f8edecf682e1\"}','2027-01-07 22:14:54.769','2027-01-07 22:14:54.769',NULL,NULL,NULL),('01a2f238-27ff-71e3-a69c-050188c85679','receipt','posted','01a2f238-18de-73df-a648-f8edecf682e1','01a2f238-18f1-76a4-9542-e166a555a06d','purchaseOrder','01a2f238-25ec-7454-816a-f0b68ae9b55c','{\"id\":\"01a2f238-27ff-71e3-a69c-050188c85679\",\"type\":\"receipt\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f238-25ec-7454-816a-f0b68ae9b55c\",\"lines\":[{\"itemId\":\"01a2f238-25c2-7217-a92c-1164d127866a\",\"qty\":1}],\"warehouseId\":\"01a2f238-18de-73df-a648-f8edecf682e1\"}','2027-01-07 22:14:56.303','2027-01-07 22:14:56.303',NULL,NULL,NULL),('01a2f238-285c-72aa-9ce4-9d766721196b','receipt','posted','01a2f238-18de-73df-a648-f8edecf682e1','01a2f238-18f1-76a4-9542-e166a555a06d','purchaseOrder','01a2f238-25a5-77f9-a4bd-75b56f936ffa','{\"id\":\"01a2f238-285c-72aa-9ce4-9d766721196b\",\"type\":\"receipt\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f238-25a5-77f9-a4bd-75b56f936ffa\",\"lines\":[{\"itemId\":\"01a2f238-2554-72fa-9fc3-a3991a592bc3\",\"qty\":1}],\"warehouseId\":\"01a2f238-18de-73df-a648-f8edecf682e1\"}','2027-01-07 22:14:56.365','2027-01-07 22:14:56.365',NULL,NULL,NULL),('01a2f238-287f-7605-8abf-8f2e0457f424','receipt','held','01a2f238-18de-73df-a648-f8edecf682e1','01a2f238-2698-7635-9347-3aa9433d3a35','purchaseOrder','01a2f238-24f5-70d0-94ad-1afe990ed915','{\"id\":\"01a2f238-287f-7605-8abf-8f2e0457f424\",\"type\":\"receipt\",\"warehouseId\":\"01a2f238-18de-73df-a648-f8edecf682e1\",\"createdAt\":\"2027-01-07T22:14:56.383Z\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f238-24f5-70d0-94ad-1afe990ed915\",\"lines\":[{\"itemId\":\"01a2f238-24aa-75b1-9c95-347d08793ad2\",\"qty\":5}],\"requestApproval\":true}','2027-01-07 22:14:56.383','2027-01-07 22:14:56.404',NULL,NULL,NULL),('01a2f238-2883-727e-b7a0-ad38bcdc86bc','receipt','posted','01a2f238-18de-73df-a648-f8edecf682e1','01a2f238-2698-7635-9347-3aa9433d3a35','purchaseOrder','01a2f238-244e-70f0-8bb5-e7a3c6dd2c01','{\"id\":\"01a2f238-2883-727e-b7a0-ad38bcdc86bc\",\"type\":\"receipt\",\"warehouseId\":\"01a2f238-18de-73df-a648-f8edecf682e1\",\"createdAt\":\"2027-01-07T22:14:56.387Z\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f238-244e-70f0-8bb5-e7a3c6dd2c01\",\"lines\":[{\"itemId\":\"01a2f238-2421-76e7-9e39-327790e519cf\",\"qty\":5}]}','2027-01-07 22:14:56.387','2027-01-07 22:14:56.404',NULL,NULL,NULL),('21028f68-3610-470e-b627-fd636fdcdc5c','receipt','discarded','01a2f238-18de-73df-a648-f8edecf682e1','01a2f238-18f1-76a4-9542-e166a555a06d',NULL,NULL,'{}','2027-01-07 22:14:53.687','2027-01-07 22:14:53.687',NULL,NULL,NULL);
/*!40000 ALTER TABLE `stock_txns` ENABLE KEYS */;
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
  PRIMARY KEY (`id`),
  UNIQUE KEY `externalId` (`externalId`),
  KEY `name` (`name`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `suppliers` WRITE;
/*!40000 ALTER TABLE `suppliers` DISABLE KEYS */;
INSERT INTO `suppliers` VALUES ('01a2f238-1bba-7114-ae99-ea86bb0e60ba',2,'2027-01-07 22:14:53.114','2027-01-07 22:14:53.182','Supplier',NULL,'seller@supplier.test',NULL,NULL,0),('01a2f238-231b-750f-b006-d9254a506e4d',1,'2027-01-07 22:14:55.003','2027-01-07 22:14:55.003','Supplier-006',NULL,NULL,NULL,NULL,0),('01a2f238-2430-7717-8d0c-9c1ea3716191',1,'2027-01-07 22:14:55.280','2027-01-07 22:14:55.280','Supplier-007',NULL,NULL,NULL,NULL,0),('01a2f238-24c4-7549-af56-9b852545a3c0',1,'2027-01-07 22:14:55.428','2027-01-07 22:14:55.428','Supplier-008',NULL,NULL,NULL,NULL,0),('01a2f238-2582-77b2-a653-a4b17a77aa62',1,'2027-01-07 22:14:55.618','2027-01-07 22:14:55.618','Supplier-009',NULL,NULL,NULL,NULL,0),('01a2f238-25df-762f-aee3-f53e9d5f194d',1,'2027-01-07 22:14:55.711','2027-01-07 22:14:55.711','Supplier-010',NULL,NULL,NULL,NULL,0),('01a2f238-2635-735a-b98f-a75b34ae9d3e',1,'2027-01-07 22:14:55.797','2027-01-07 22:14:55.797','Supplier-011',NULL,NULL,NULL,NULL,0);
/*!40000 ALTER TABLE `suppliers` ENABLE KEYS */;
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
  PRIMARY KEY (`id`),
  UNIQUE KEY `email` (`email`),
  KEY `warehouseId` (`warehouseId`),
  CONSTRAINT `users_ibfk_1` FOREIGN KEY (`warehouseId`) REFERENCES `warehouses` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `users` WRITE;
/*!40000 ALTER TABLE `users` DISABLE KEYS */;
INSERT INTO `users` VALUES ('01a2f238-18f1-76a4-9542-e166a555a06d',1,'2027-01-07 22:14:52.401','2027-01-07 22:14:52.401','person','manager@aisleworks.test','Maren Holt','manager','01a2f238-18de-73df-a648-f8edecf682e1',1),('01a2f238-1c3e-70e9-a927-7e782b1f7d7b',1,'2027-01-07 22:14:53.246','2027-01-07 22:14:53.246','apiKey',NULL,'Shop','sales','01a2f238-18de-73df-a648-f8edecf682e1',1),('01a2f238-1c63-719c-a177-40e79aa1a6aa',1,'2027-01-07 22:14:53.283','2027-01-07 22:14:53.283','person','other@aisleworks.test',NULL,'sales','01a2f238-18de-73df-a648-f8edecf682e1',1),('01a2f238-1cc1-71b3-91e9-e8f7a3640f95',1,'2027-01-07 22:14:53.377','2027-01-07 22:14:53.377','person','sales@aisleworks.test','Sam Okafor','sales','01a2f238-18de-73df-a648-f8edecf682e1',1),('01a2f238-2698-7635-9347-3aa9433d3a35',1,'2027-01-07 22:14:55.896','2027-01-07 22:14:55.896','person','operator@aisleworks.test','Oscar Reyes','operator','01a2f238-18de-73df-a648-f8edecf682e1',1);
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
  PRIMARY KEY (`id`),
  UNIQUE KEY `name` (`name`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `warehouses` WRITE;
/*!40000 ALTER TABLE `warehouses` DISABLE KEYS */;
INSERT INTO `warehouses` VALUES ('01a2f238-18de-73df-a648-f8edecf682e1',1,'2027-01-07 22:14:52.382','2027-01-07 22:14:52.382','North warehouse','America/Chicago',NULL);
/*!40000 ALTER TABLE `warehouses` ENABLE KEYS */;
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
INSERT INTO `webhook_deliveries` VALUES ('01a2f238-1aab-7571-9e06-91395ab3cda3','01a2f238-1a93-77a9-a610-814969780ec8','webhook.test','{\"type\":\"webhook.test\",\"timestamp\":\"2027-01-07T22:14:52.843Z\",\"data\":{\"webhookId\":\"01a2f238-1a93-77a9-a610-814969780ec8\"}}','delivered',1,'2027-01-07 22:14:52.843',NULL,'2027-01-07 22:14:52.865',200,NULL);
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
INSERT INTO `webhook_secrets` VALUES ('01a2f238-1a93-77a9-a610-814969780ec8','whsec_AMOMYhDWnaQGG2zx+vcItk31zxK5BvaXYV2hUyYvGXE=');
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
INSERT INTO `webhooks` VALUES ('01a2f238-1a93-77a9-a610-814969780ec8',2,'2027-01-07 22:14:52.819','2027-01-07 22:14:53.328','Receiver','http://127.0.0.1:36709/events','[\"salesOrder.statusChanged\"]',0);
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
INSERT INTO `work_order_components` VALUES ('01a2f238-1eb1-7462-95aa-e8ccec3bf379',0,'01a2f238-1974-7358-8d8a-6f207880f681',1.0000,10.0000,1.0000);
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
  CONSTRAINT `work_order_issues_ibfk_1` FOREIGN KEY (`orderId`) REFERENCES `work_orders` (`id`) ON DELETE CASCADE,
  CONSTRAINT `work_order_issues_chk_1` CHECK ((`qty` > 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `work_order_issues` WRITE;
/*!40000 ALTER TABLE `work_order_issues` DISABLE KEYS */;
INSERT INTO `work_order_issues` VALUES ('01a2f238-1eb1-7462-95aa-e8ccec3bf379',0,'01a2f238-1974-7358-8d8a-6f207880f681','A-LOT','01a2f238-1cdd-704a-9763-ff6df797754e',1.0000,731.1900);
/*!40000 ALTER TABLE `work_order_issues` ENABLE KEYS */;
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
  PRIMARY KEY (`id`),
  UNIQUE KEY `number` (`number`),
  KEY `warehouseId` (`warehouseId`,`status`),
  KEY `work_orders_search` (`warehouseId`,`createdAt`,`id`,`status`,`number`,`itemId`),
  KEY `itemId` (`itemId`),
  KEY `bomRevisionId` (`bomRevisionId`),
  CONSTRAINT `work_orders_ibfk_1` FOREIGN KEY (`warehouseId`) REFERENCES `warehouses` (`id`),
  CONSTRAINT `work_orders_ibfk_2` FOREIGN KEY (`itemId`) REFERENCES `items` (`id`),
  CONSTRAINT `work_orders_ibfk_3` FOREIGN KEY (`bomRevisionId`) REFERENCES `bom_revisions` (`id`),
  CONSTRAINT `work_orders_chk_1` CHECK ((`qtyPlanned` > 0)),
  CONSTRAINT `work_orders_chk_2` CHECK ((`qtyCompleted` >= 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `work_orders` WRITE;
/*!40000 ALTER TABLE `work_orders` DISABLE KEYS */;
INSERT INTO `work_orders` VALUES ('01a2f238-1eb1-7462-95aa-e8ccec3bf379',3,'2027-01-07 22:14:53.873','2027-01-07 22:14:53.995','A-WO','01a2f238-18de-73df-a648-f8edecf682e1','01a2f238-1a74-709e-b1ac-19d3fab9a0f3','01a2f238-1aff-739b-a6d2-bb8cafd68098','in_progress',10.0000,0.0000,NULL,NULL,731.1900,0.0000);
/*!40000 ALTER TABLE `work_orders` ENABLE KEYS */;
UNLOCK TABLES;
/*!40103 SET TIME_ZONE=@OLD_TIME_ZONE */;

/*!40101 SET SQL_MODE=@OLD_SQL_MODE */;
/*!40014 SET FOREIGN_KEY_CHECKS=@OLD_FOREIGN_KEY_CHECKS */;
/*!40014 SET UNIQUE_CHECKS=@OLD_UNIQUE_CHECKS */;
/*!40101 SET CHARACTER_SET_CLIENT=@OLD_CHARACTER_SET_CLIENT */;
/*!40101 SET CHARACTER_SET_RESULTS=@OLD_CHARACTER_SET_RESULTS */;
/*!40101 SET COLLATION_CONNECTION=@OLD_COLLATION_CONNECTION */;
/*!40111 SET SQL_NOTES=@OLD_SQL_NOTES */;

