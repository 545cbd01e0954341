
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
INSERT INTO `auth_tokens` VALUES ('186f1241e24416b462e8a9962dda883ba0c50cc04925b96a3c7005e5ef8a1f27','01a2f21d-bbac-722a-a2c9-f3352cfccccc','2027-01-07 21:46:04.610','2027-01-07 21:46:04.609',NULL,NULL,0),('552787c2c83d6bc9b3bc0fe3f3d8b6ca88b6194eb5b838a42c513c26f19ae0d0','01a2f21d-d156-76a5-9b14-bfaa6da4ad6e','2027-01-07 21:46:10.161','2027-01-07 21:46:10.161','Test device','2027-01-07 21:46:10.520',0),('767e76482f2e661dca049b41597876fe44be587b0033b174ab72c2a0a6ced1b9','01a2f21d-bb08-77a4-994e-f12f03ac78e0','2027-01-07 21:46:04.431',NULL,NULL,NULL,0),('ecf4f30ab8d956cab32676c6b5decdd9c9fb6a3e37b7eaff2698f375de486bf7','01a2f21d-b67f-726b-ba75-d2e135f0bd6e','2027-01-07 21:46:03.281','2027-01-07 21:46:03.281',NULL,NULL,0);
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
INSERT INTO `bins` VALUES ('01a2f21d-b664-77fa-91ff-4a7981ebbe9a',1,'2027-01-07 21:46:03.236','2027-01-07 21:46:03.236','01a2f21d-b62c-7464-b373-8d3e4b3d3c18','RECEIVING','RECEIVING','RECEIVING','RECEIVING','receiving',0),('01a2f21d-b664-77fa-91ff-4cc6d9756c75',1,'2027-01-07 21:46:03.236','2027-01-07 21:46:03.236','01a2f21d-b62c-7464-b373-8d3e4b3d3c18','STAGING','STAGING','STAGING','STAGING','staging',0),('01a2f21d-b664-77fa-91ff-50afab286c80',1,'2027-01-07 21:46:03.236','2027-01-07 21:46:03.236','01a2f21d-b62c-7464-b373-8d3e4b3d3c18','QUARANTINE','QUARANTINE','QUARANTINE','QUARANTINE','quarantine',0),('01a2f21d-b664-77fa-91ff-574606b703f3',1,'2027-01-07 21:46:03.236','2027-01-07 21:46:03.236','01a2f21d-b62c-7464-b373-8d3e4b3d3c18','AT-CUSTOMER','AT-CUSTOMER','AT-CUSTOMER','AT-CUSTOMER','atCustomer',0),('01a2f21d-bc18-75a5-b0d0-7308d819c62b',1,'2027-01-07 21:46:04.696','2027-01-07 21:46:04.696','01a2f21d-b62c-7464-b373-8d3e4b3d3c18','A-1','A-1','A-011','A-1','storage',0),('01a2f21d-bc64-774c-927d-41ed88a79b0e',1,'2027-01-07 21:46:04.772','2027-01-07 21:46:04.772','01a2f21d-b62c-7464-b373-8d3e4b3d3c18','A-2','A-2','A-012','A-2','storage',0);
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
INSERT INTO `bom_lines` VALUES ('01a2f21d-b9b4-7529-a6de-8a00bb2bee2a',0,'01a2f21d-b9b2-7471-9950-f0120c61b56d','01a2f21d-b726-7519-95ad-13d2c6b5b015',1.0000);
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
  KEY `createdAt` (`createdAt`),
  CONSTRAINT `bom_revisions_ibfk_1` FOREIGN KEY (`itemId`) REFERENCES `items` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `bom_revisions` WRITE;
/*!40000 ALTER TABLE `bom_revisions` DISABLE KEYS */;
INSERT INTO `bom_revisions` VALUES ('01a2f21d-b9b4-7529-a6de-8a00bb2bee2a',2,'2027-01-07 21:46:04.084','2027-01-07 21:46:04.171','01a2f21d-b88f-71c0-8265-d5269ccb07e8',1,'released','2027-01-07 21:46:04.171',NULL);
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
INSERT INTO `cartons` VALUES ('01a2f21d-bf42-738c-bb22-a4344aad5daa',0,'7601ca3f-e172-4f8b-b9ad-629402443fd4','C-EMQV0BCS8',2.5000,0,'[{\"itemId\":\"01a2f21d-b726-7519-95ad-13d2c6b5b015\",\"lotOrSerial\":\"A-LOT\",\"qty\":1}]'),('01a2f21d-c589-7108-abc4-b5ddf06dd428',0,'e28c4fa1-5cc1-480d-ac5e-f37dc88a2833','C-G0PCZS8DH',2.5000,0,'[{\"itemId\":\"01a2f21d-c4d5-72a5-9111-dfb2a1ccfd38\",\"lotOrSerial\":null,\"qty\":1}]');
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
INSERT INTO `change_feed` VALUES (1,1,NULL,1,'{\"companies\":[\"01a2f21d-b5ee-7484-9250-cc26440e1a15\"]}',NULL,'2027-01-07 21:46:03.144'),(2,2,NULL,1,'{\"warehouses\":[\"01a2f21d-b62c-7464-b373-8d3e4b3d3c18\"]}',NULL,'2027-01-07 21:46:03.223'),(3,3,'01a2f21d-b62c-7464-b373-8d3e4b3d3c18',4,'{\"bins\":[\"01a2f21d-b664-77fa-91ff-4a7981ebbe9a\",\"01a2f21d-b664-77fa-91ff-4cc6d9756c75\",\"01a2f21d-b664-77fa-91ff-50afab286c80\",\"01a2f21d-b664-77fa-91ff-574606b703f3\"]}',NULL,'2027-01-07 21:46:03.250'),(4,4,NULL,1,'{\"users\":[\"01a2f21d-b67f-726b-ba75-d2e135f0bd6e\"]}',NULL,'2027-01-07 21:46:03.269'),(5,5,NULL,1,'{\"items\":[\"01a2f21d-b726-7519-95ad-13d2c6b5b015\"]}',NULL,'2027-01-07 21:46:03.434'),(6,6,NULL,1,'{\"items\":[\"01a2f21d-b726-7519-95ad-13d2c6b5b015\"]}',NULL,'2027-01-07 21:46:03.624'),(7,7,NULL,1,'{\"items\":[\"01a2f21d-b88f-71c0-8265-d5269ccb07e8\"]}',NULL,'2027-01-07 21:46:03.803'),(8,8,NULL,1,'{\"webhooks\":[\"01a2f21d-b8e3-75b8-b09c-7a59220474bf\"]}',NULL,'2027-01-07 21:46:03.883'),(9,9,NULL,1,'{\"items\":[\"01a2f21d-b97d-7013-a9ee-c2ffca920749\"]}',NULL,'2027-01-07 21:46:04.036'),(10,10,NULL,1,'{\"bomRevisions\":[\"01a2f21d-b9b4-7529-a6de-8a00bb2bee2a\"]}','[{\"type\":\"bomRevisions.statusChanged\",\"data\":{\"id\":\"01a2f21d-b9b4-7529-a6de-8a00bb2bee2a\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-07 21:46:04.099'),(11,11,NULL,1,'{\"bomRevisions\":[\"01a2f21d-b9b4-7529-a6de-8a00bb2bee2a\"]}','[{\"type\":\"bomRevisions.statusChanged\",\"data\":{\"id\":\"01a2f21d-b9b4-7529-a6de-8a00bb2bee2a\",\"status\":\"released\",\"previousStatus\":\"draft\"}}]','2027-01-07 21:46:04.183'),(12,12,NULL,1,'{\"items\":[\"01a2f21d-b88f-71c0-8265-d5269ccb07e8\"]}',NULL,'2027-01-07 21:46:04.188'),(13,13,NULL,1,'{\"customers\":[\"01a2f21d-ba30-736b-b78a-d2ddf38064db\"]}',NULL,'2027-01-07 21:46:04.233'),(14,14,NULL,1,'{\"customers\":[\"01a2f21d-ba30-736b-b78a-d2ddf38064db\"]}',NULL,'2027-01-07 21:46:04.269'),(15,15,NULL,1,'{\"suppliers\":[\"01a2f21d-ba90-7775-afeb-ee13bbf82ac6\"]}',NULL,'2027-01-07 21:46:04.318'),(16,16,NULL,1,'{\"suppliers\":[\"01a2f21d-ba90-7775-afeb-ee13bbf82ac6\"]}',NULL,'2027-01-07 21:46:04.363'),(17,17,NULL,1,'{\"users\":[\"01a2f21d-bb08-77a4-994e-f12f03ac78e0\"]}',NULL,'2027-01-07 21:46:04.427'),(18,18,NULL,1,'{\"users\":[\"01a2f21d-bb34-739d-9a7b-62e197252caa\"]}',NULL,'2027-01-07 21:46:04.483'),(19,19,NULL,1,'{\"webhooks\":[\"01a2f21d-b8e3-75b8-b09c-7a59220474bf\"]}',NULL,'2027-01-07 21:46:04.524'),(20,20,NULL,1,'{\"users\":[\"01a2f21d-bbac-722a-a2c9-f3352cfccccc\"]}',NULL,'2027-01-07 21:46:04.600'),(21,21,'01a2f21d-b62c-7464-b373-8d3e4b3d3c18',1,'{\"bins\":[\"01a2f21d-bc18-75a5-b0d0-7308d819c62b\"]}',NULL,'2027-01-07 21:46:04.717'),(22,22,'01a2f21d-b62c-7464-b373-8d3e4b3d3c18',1,'{\"bins\":[\"01a2f21d-bc64-774c-927d-41ed88a79b0e\"]}',NULL,'2027-01-07 21:46:04.775'),(23,23,'01a2f21d-b62c-7464-b373-8d3e4b3d3c18',1,'{\"purchaseOrders\":[\"01a2f21d-bccb-748a-b2ee-f72cf1e70b2b\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f21d-bccb-748a-b2ee-f72cf1e70b2b\",\"number\":\"A-PO\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-07 21:46:04.893'),(24,24,'01a2f21d-b62c-7464-b373-8d3e4b3d3c18',1,'{\"purchaseOrders\":[\"01a2f21d-bccb-748a-b2ee-f72cf1e70b2b\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f21d-bccb-748a-b2ee-f72cf1e70b2b\",\"number\":\"A-PO\",\"status\":\"open\",\"previousStatus\":\"draft\"}}]','2027-01-07 21:46:05.049'),(25,25,'01a2f21d-b62c-7464-b373-8d3e4b3d3c18',1,'{\"purchaseOrders\":[\"01a2f21d-bccb-748a-b2ee-f72cf1e70b2b\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f21d-bccb-748a-b2ee-f72cf1e70b2b\",\"number\":\"A-PO\",\"status\":\"received\",\"previousStatus\":\"open\"}}]','2027-01-07 21:46:05.241'),(26,26,'01a2f21d-b62c-7464-b373-8d3e4b3d3c18',2,'{\"balances\":[\"01a2f21d-b726-7519-95ad-13d2c6b5b015|01a2f21d-bc18-75a5-b0d0-7308d819c62b|A-LOT\"],\"lots\":[\"01a2f21d-b726-7519-95ad-13d2c6b5b015|A-LOT\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f21d-bda1-7717-8cd5-c143a25a0d92\",\"type\":\"receipt\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f21d-bccb-748a-b2ee-f72cf1e70b2b\"}}]','2027-01-07 21:46:05.248'),(27,27,'01a2f21d-b62c-7464-b373-8d3e4b3d3c18',1,'{\"salesOrders\":[\"01a2f21d-befc-77df-a346-6d70de5614e6\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f21d-befc-77df-a346-6d70de5614e6\",\"number\":\"A-SO\",\"status\":\"open\",\"previousStatus\":null}}]','2027-01-07 21:46:05.446'),(28,28,'01a2f21d-b62c-7464-b373-8d3e4b3d3c18',1,'{\"salesOrders\":[\"01a2f21d-bf42-738c-bb22-a4344aad5daa\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f21d-bf42-738c-bb22-a4344aad5daa\",\"number\":\"A-PACKED\",\"status\":\"open\",\"previousStatus\":null}}]','2027-01-07 21:46:05.514'),(29,29,'01a2f21d-b62c-7464-b373-8d3e4b3d3c18',1,'{\"salesOrders\":[\"01a2f21d-bf42-738c-bb22-a4344aad5daa\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f21d-bf42-738c-bb22-a4344aad5daa\",\"number\":\"A-PACKED\",\"status\":\"packing\",\"previousStatus\":\"open\"}}]','2027-01-07 21:46:05.673'),(30,30,'01a2f21d-b62c-7464-b373-8d3e4b3d3c18',3,'{\"balances\":[\"01a2f21d-b726-7519-95ad-13d2c6b5b015|01a2f21d-bc18-75a5-b0d0-7308d819c62b|A-LOT\",\"01a2f21d-b726-7519-95ad-13d2c6b5b015|01a2f21d-b664-77fa-91ff-4cc6d9756c75|A-LOT\"],\"lots\":[\"01a2f21d-b726-7519-95ad-13d2c6b5b015|A-LOT\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f21d-bf69-7347-89b0-ec4829768b4d\",\"type\":\"pick\",\"refType\":\"salesOrder\",\"refId\":\"01a2f21d-bf42-738c-bb22-a4344aad5daa\"}}]','2027-01-07 21:46:05.681'),(31,31,'01a2f21d-b62c-7464-b373-8d3e4b3d3c18',1,'{\"salesOrders\":[\"01a2f21d-bf42-738c-bb22-a4344aad5daa\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f21d-bf42-738c-bb22-a4344aad5daa\",\"number\":\"A-PACKED\",\"status\":\"packed\",\"previousStatus\":\"packing\"}}]','2027-01-07 21:46:05.776'),(32,32,'01a2f21d-b62c-7464-b373-8d3e4b3d3c18',0,'{}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f21d-c003-7575-8efd-e00983e58d6d\",\"type\":\"pack\",\"refType\":\"salesOrder\",\"refId\":\"01a2f21d-bf42-738c-bb22-a4344aad5daa\"}}]','2027-01-07 21:46:05.778'),(33,33,'01a2f21d-b62c-7464-b373-8d3e4b3d3c18',1,'{\"workOrders\":[\"01a2f21d-c066-70d9-aa65-3dcaa29b974f\"]}','[{\"type\":\"workOrders.statusChanged\",\"data\":{\"id\":\"01a2f21d-c066-70d9-aa65-3dcaa29b974f\",\"number\":\"A-WO\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-07 21:46:05.800'),(34,34,'01a2f21d-b62c-7464-b373-8d3e4b3d3c18',1,'{\"workOrders\":[\"01a2f21d-c066-70d9-aa65-3dcaa29b974f\"]}','[{\"type\":\"workOrders.statusChanged\",\"data\":{\"id\":\"01a2f21d-c066-70d9-aa65-3dcaa29b974f\",\"number\":\"A-WO\",\"status\":\"released\",\"previousStatus\":\"draft\"}}]','2027-01-07 21:46:05.927'),(35,35,'01a2f21d-b62c-7464-b373-8d3e4b3d3c18',1,'{\"workOrders\":[\"01a2f21d-c066-70d9-aa65-3dcaa29b974f\"]}','[{\"type\":\"workOrders.statusChanged\",\"data\":{\"id\":\"01a2f21d-c066-70d9-aa65-3dcaa29b974f\",\"number\":\"A-WO\",\"status\":\"in_progress\",\"previousStatus\":\"released\"}}]','2027-01-07 21:46:06.127'),(36,36,'01a2f21d-b62c-7464-b373-8d3e4b3d3c18',2,'{\"balances\":[\"01a2f21d-b726-7519-95ad-13d2c6b5b015|01a2f21d-bc18-75a5-b0d0-7308d819c62b|A-LOT\"],\"lots\":[\"01a2f21d-b726-7519-95ad-13d2c6b5b015|A-LOT\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f21d-c112-754f-9484-e9e9400c7666\",\"type\":\"issue\",\"refType\":\"workOrder\",\"refId\":\"01a2f21d-c066-70d9-aa65-3dcaa29b974f\"}}]','2027-01-07 21:46:06.129'),(37,37,NULL,1,'{\"opportunities\":[\"01a2f21d-c222-7689-afa9-903fb8e1a016\"]}',NULL,'2027-01-07 21:46:06.273'),(38,38,'01a2f21d-b62c-7464-b373-8d3e4b3d3c18',1,'{\"quotes\":[\"01a2f21d-c2ab-70a6-a7b8-095c9b422ad5\"]}','[{\"type\":\"quotes.statusChanged\",\"data\":{\"id\":\"01a2f21d-c2ab-70a6-a7b8-095c9b422ad5\",\"number\":\"Q-00001\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-07 21:46:06.399'),(39,39,'01a2f21d-b62c-7464-b373-8d3e4b3d3c18',2,'{\"balances\":[\"01a2f21d-b97d-7013-a9ee-c2ffca920749|01a2f21d-bc18-75a5-b0d0-7308d819c62b|A-UNIT\"],\"lots\":[\"01a2f21d-b97d-7013-a9ee-c2ffca920749|A-UNIT\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f21d-c2f2-732a-b387-25e1a5aadf2e\",\"type\":\"adjust\",\"refType\":null,\"refId\":null}}]','2027-01-07 21:46:06.588'),(40,40,'01a2f21d-b62c-7464-b373-8d3e4b3d3c18',1,'{\"rentalUnits\":[\"01a2f21d-c3ca-75a7-a658-85e649a82594\"]}',NULL,'2027-01-07 21:46:06.674'),(41,41,'01a2f21d-b62c-7464-b373-8d3e4b3d3c18',1,'{\"rentalCheckouts\":[\"01a2f21d-c400-7741-9179-64303e2172d5\"]}',NULL,'2027-01-07 21:46:06.842'),(42,42,'01a2f21d-b62c-7464-b373-8d3e4b3d3c18',1,'{\"rentalUnits\":[\"01a2f21d-c3ca-75a7-a658-85e649a82594\"]}',NULL,'2027-01-07 21:46:06.844'),(43,43,'01a2f21d-b62c-7464-b373-8d3e4b3d3c18',3,'{\"balances\":[\"01a2f21d-b97d-7013-a9ee-c2ffca920749|01a2f21d-bc18-75a5-b0d0-7308d819c62b|A-UNIT\",\"01a2f21d-b97d-7013-a9ee-c2ffca920749|01a2f21d-b664-77fa-91ff-574606b703f3|A-UNIT\"],\"lots\":[\"01a2f21d-b97d-7013-a9ee-c2ffca920749|A-UNIT\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f21d-c400-7741-9179-64303e2172d5\",\"type\":\"rentalOut\",\"refType\":null,\"refId\":null}}]','2027-01-07 21:46:06.845'),(44,44,NULL,1,'{\"lots\":[\"01a2f21d-b726-7519-95ad-13d2c6b5b015|A-LOT\"]}',NULL,'2027-01-07 21:46:06.881'),(45,45,NULL,1,'{\"items\":[\"01a2f21d-c4d5-72a5-9111-dfb2a1ccfd38\"]}',NULL,'2027-01-07 21:46:06.934'),(46,46,'01a2f21d-b62c-7464-b373-8d3e4b3d3c18',1,'{\"balances\":[\"01a2f21d-c4d5-72a5-9111-dfb2a1ccfd38|01a2f21d-bc18-75a5-b0d0-7308d819c62b|\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f21d-c500-739c-9e2e-f8f9f27ebf72\",\"type\":\"adjust\",\"refType\":null,\"refId\":null}}]','2027-01-07 21:46:07.027'),(47,47,NULL,1,'{\"customers\":[\"01a2f21d-c547-7285-90b3-7560224619a0\"]}',NULL,'2027-01-07 21:46:07.052'),(48,48,'01a2f21d-b62c-7464-b373-8d3e4b3d3c18',1,'{\"salesOrders\":[\"01a2f21d-c589-7108-abc4-b5ddf06dd428\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f21d-c589-7108-abc4-b5ddf06dd428\",\"number\":\"SO-00001\",\"status\":\"open\",\"previousStatus\":null}}]','2027-01-07 21:46:07.118'),(49,49,'01a2f21d-b62c-7464-b373-8d3e4b3d3c18',1,'{\"salesOrders\":[\"01a2f21d-c589-7108-abc4-b5ddf06dd428\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f21d-c589-7108-abc4-b5ddf06dd428\",\"number\":\"SO-00001\",\"status\":\"packing\",\"previousStatus\":\"open\"}}]','2027-01-07 21:46:07.403'),(50,50,'01a2f21d-b62c-7464-b373-8d3e4b3d3c18',2,'{\"balances\":[\"01a2f21d-c4d5-72a5-9111-dfb2a1ccfd38|01a2f21d-bc18-75a5-b0d0-7308d819c62b|\",\"01a2f21d-c4d5-72a5-9111-dfb2a1ccfd38|01a2f21d-b664-77fa-91ff-4cc6d9756c75|\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f21d-c5d7-7027-aa4f-fdb46305031f\",\"type\":\"pick\",\"refType\":\"salesOrder\",\"refId\":\"01a2f21d-c589-7108-abc4-b5ddf06dd428\"}}]','2027-01-07 21:46:07.405'),(51,51,'01a2f21d-b62c-7464-b373-8d3e4b3d3c18',1,'{\"salesOrders\":[\"01a2f21d-c589-7108-abc4-b5ddf06dd428\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f21d-c589-7108-abc4-b5ddf06dd428\",\"number\":\"SO-00001\",\"status\":\"packed\",\"previousStatus\":\"packing\"}}]','2027-01-07 21:46:07.566'),(52,52,'01a2f21d-b62c-7464-b373-8d3e4b3d3c18',0,'{}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f21d-c6b5-71e4-bc28-b44a16326b9b\",\"type\":\"pack\",\"refType\":\"salesOrder\",\"refId\":\"01a2f21d-c589-7108-abc4-b5ddf06dd428\"}}]','2027-01-07 21:46:07.567'),(53,53,'01a2f21d-b62c-7464-b373-8d3e4b3d3c18',2,'{\"salesOrders\":[\"01a2f21d-c589-7108-abc4-b5ddf06dd428\",\"3635c01e-e0c4-5815-a786-39190b07ea44\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f21d-c589-7108-abc4-b5ddf06dd428\",\"number\":\"SO-00001\",\"status\":\"shipped\",\"previousStatus\":\"packed\"}},{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"3635c01e-e0c4-5815-a786-39190b07ea44\",\"number\":\"SO-00001-B1\",\"status\":\"open\",\"previousStatus\":null}}]','2027-01-07 21:46:07.611'),(54,54,'01a2f21d-b62c-7464-b373-8d3e4b3d3c18',1,'{\"balances\":[\"01a2f21d-c4d5-72a5-9111-dfb2a1ccfd38|01a2f21d-b664-77fa-91ff-4cc6d9756c75|\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f21d-c760-7136-b840-a21150ee22d0\",\"type\":\"shipment\",\"refType\":\"salesOrder\",\"refId\":\"01a2f21d-c589-7108-abc4-b5ddf06dd428\"}}]','2027-01-07 21:46:07.613'),(55,55,'01a2f21d-b62c-7464-b373-8d3e4b3d3c18',1,'{\"salesOrders\":[\"01a2f21d-c589-7108-abc4-b5ddf06dd428\"]}',NULL,'2027-01-07 21:46:07.765'),(56,56,'01a2f21d-b62c-7464-b373-8d3e4b3d3c18',1,'{\"balances\":[\"01a2f21d-c4d5-72a5-9111-dfb2a1ccfd38|01a2f21d-b664-77fa-91ff-50afab286c80|\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f21d-c7a4-7613-9d4c-e37a586250b9\",\"type\":\"return\",\"refType\":\"salesOrder\",\"refId\":\"01a2f21d-c589-7108-abc4-b5ddf06dd428\"}}]','2027-01-07 21:46:07.765'),(57,57,NULL,1,'{\"items\":[\"01a2f21d-c895-7327-a720-ead33e19991a\"]}',NULL,'2027-01-07 21:46:07.914'),(58,58,NULL,1,'{\"suppliers\":[\"01a2f21d-c8cc-75ff-a8fc-f503ee9601fe\"]}',NULL,'2027-01-07 21:46:08.033'),(59,59,'01a2f21d-b62c-7464-b373-8d3e4b3d3c18',1,'{\"purchaseOrders\":[\"01a2f21d-c9ae-722b-b0b7-e15217854f92\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f21d-c9ae-722b-b0b7-e15217854f92\",\"number\":\"PO-00001\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-07 21:46:08.241'),(60,60,'01a2f21d-b62c-7464-b373-8d3e4b3d3c18',1,'{\"purchaseOrders\":[\"01a2f21d-c9ae-722b-b0b7-e15217854f92\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f21d-c9ae-722b-b0b7-e15217854f92\",\"number\":\"PO-00001\",\"status\":\"open\",\"previousStatus\":\"draft\"}}]','2027-01-07 21:46:08.437'),(61,61,NULL,1,'{\"items\":[\"01a2f21d-cad7-7259-afa0-452713f60514\"]}',NULL,'2027-01-07 21:46:08.479'),(62,62,NULL,1,'{\"suppliers\":[\"01a2f21d-cb1f-778c-b39c-3a2b0a128097\"]}',NULL,'2027-01-07 21:46:08.553'),(63,63,'01a2f21d-b62c-7464-b373-8d3e4b3d3c18',1,'{\"purchaseOrders\":[\"01a2f21d-cb92-7772-9dfe-653b109aeaa2\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f21d-cb92-7772-9dfe-653b109aeaa2\",\"number\":\"PO-00002\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-07 21:46:08.681'),(64,64,'01a2f21d-b62c-7464-b373-8d3e4b3d3c18',1,'{\"purchaseOrders\":[\"01a2f21d-cb92-7772-9dfe-653b109aeaa2\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f21d-cb92-7772-9dfe-653b109aeaa2\",\"number\":\"PO-00002\",\"status\":\"open\",\"previousStatus\":\"draft\"}}]','2027-01-07 21:46:08.853'),(65,65,NULL,1,'{\"items\":[\"01a2f21d-cc9d-7455-85fd-27a62f999e2b\"]}',NULL,'2027-01-07 21:46:08.937'),(66,66,NULL,1,'{\"suppliers\":[\"01a2f21d-ccd2-7010-8119-207a6c96fecc\"]}',NULL,'2027-01-07 21:46:08.982'),(67,67,'01a2f21d-b62c-7464-b373-8d3e4b3d3c18',1,'{\"purchaseOrders\":[\"01a2f21d-cd0c-70cc-ae08-9fdead1b94dd\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f21d-cd0c-70cc-ae08-9fdead1b94dd\",\"number\":\"PO-00003\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-07 21:46:09.049'),(68,68,'01a2f21d-b62c-7464-b373-8d3e4b3d3c18',1,'{\"purchaseOrders\":[\"01a2f21d-cd0c-70cc-ae08-9fdead1b94dd\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f21d-cd0c-70cc-ae08-9fdead1b94dd\",\"number\":\"PO-00003\",\"status\":\"open\",\"previousStatus\":\"draft\"}}]','2027-01-07 21:46:09.131'),(69,69,NULL,1,'{\"items\":[\"01a2f21d-cd9b-77e9-a173-f6dfe2a0258e\"]}',NULL,'2027-01-07 21:46:09.193'),(70,70,NULL,1,'{\"suppliers\":[\"01a2f21d-ce07-7618-8fd4-a5087c6a15f5\"]}',NULL,'2027-01-07 21:46:09.294'),(71,71,'01a2f21d-b62c-7464-b373-8d3e4b3d3c18',1,'{\"purchaseOrders\":[\"01a2f21d-ce41-74ff-9e34-975c0bec7204\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f21d-ce41-74ff-9e34-975c0bec7204\",\"number\":\"PO-00004\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-07 21:46:09.350'),(72,72,'01a2f21d-b62c-7464-b373-8d3e4b3d3c18',1,'{\"purchaseOrders\":[\"01a2f21d-ce41-74ff-9e34-975c0bec7204\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f21d-ce41-74ff-9e34-975c0bec7204\",\"number\":\"PO-00004\",\"status\":\"open\",\"previousStatus\":\"draft\"}}]','2027-01-07 21:46:09.387'),(73,73,NULL,1,'{\"items\":[\"01a2f21d-ce99-7536-b9eb-72ac909ea940\"]}',NULL,'2027-01-07 21:46:09.439'),(74,74,NULL,1,'{\"suppliers\":[\"01a2f21d-ced1-73c0-be14-33fbc93fdd04\"]}',NULL,'2027-01-07 21:46:09.492'),(75,75,'01a2f21d-b62c-7464-b373-8d3e4b3d3c18',1,'{\"purchaseOrders\":[\"01a2f21d-cf02-755b-bd87-b739636b741c\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f21d-cf02-755b-bd87-b739636b741c\",\"number\":\"PO-00005\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-07 21:46:09.553'),(76,76,'01a2f21d-b62c-7464-b373-8d3e4b3d3c18',1,'{\"purchaseOrders\":[\"01a2f21d-cf02-755b-bd87-b739636b741c\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f21d-cf02-755b-bd87-b739636b741c\",\"number\":\"PO-00005\",\"status\":\"open\",\"previousStatus\":\"draft\"}}]','2027-01-07 21:46:09.681'),(77,77,NULL,1,'{\"items\":[\"01a2f21d-cffd-75b2-b4aa-a8d758a0507b\"]}',NULL,'2027-01-07 21:46:09.812'),(78,78,NULL,1,'{\"suppliers\":[\"01a2f21d-d06e-7785-a324-b24846819803\"]}',NULL,'2027-01-07 21:46:09.918'),(79,79,'01a2f21d-b62c-7464-b373-8d3e4b3d3c18',1,'{\"purchaseOrders\":[\"01a2f21d-d0ee-758d-892b-cef3815b8b61\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f21d-d0ee-758d-892b-cef3815b8b61\",\"number\":\"PO-00006\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-07 21:46:10.055'),(80,80,'01a2f21d-b62c-7464-b373-8d3e4b3d3c18',1,'{\"purchaseOrders\":[\"01a2f21d-d0ee-758d-892b-cef3815b8b61\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f21d-d0ee-758d-892b-cef3815b8b61\",\"number\":\"PO-00006\",\"status\":\"open\",\"previousStatus\":\"draft\"}}]','2027-01-07 21:46:10.089'),(81,81,NULL,1,'{\"users\":[\"01a2f21d-d156-76a5-9b14-bfaa6da4ad6e\"]}',NULL,'2027-01-07 21:46:10.140'),(82,NULL,'01a2f21d-b62c-7464-b373-8d3e4b3d3c18',1,'{\"purchaseOrders\":[\"01a2f21d-cf02-755b-bd87-b739636b741c\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f21d-cf02-755b-bd87-b739636b741c\",\"number\":\"PO-00005\",\"status\":\"partial\",\"previousStatus\":\"open\"}}]','2027-01-07 21:46:10.633'),(83,NULL,'01a2f21d-b62c-7464-b373-8d3e4b3d3c18',1,'{\"balances\":[\"01a2f21d-ce99-7536-b9eb-72ac909ea940|01a2f21d-b664-77fa-91ff-4a7981ebbe9a|\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f21d-d2fb-75fd-840a-98147907c1bd\",\"type\":\"receipt\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f21d-cf02-755b-bd87-b739636b741c\"}}]','2027-01-07 21:46:10.635'),(84,NULL,'01a2f21d-b62c-7464-b373-8d3e4b3d3c18',1,'{\"purchaseOrders\":[\"01a2f21d-ce41-74ff-9e34-975c0bec7204\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f21d-ce41-74ff-9e34-975c0bec7204\",\"number\":\"PO-00004\",\"status\":\"partial\",\"previousStatus\":\"open\"}}]','2027-01-07 21:46:10.731'),(85,NULL,'01a2f21d-b62c-7464-b373-8d3e4b3d3c18',1,'{\"balances\":[\"01a2f21d-cd9b-77e9-a173-f6dfe2a0258e|01a2f21d-b664-77fa-91ff-4a7981ebbe9a|\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f21d-d366-7754-8f34-e378a0f0a905\",\"type\":\"receipt\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f21d-ce41-74ff-9e34-975c0bec7204\"}}]','2027-01-07 21:46:10.734'),(86,NULL,'01a2f21d-b62c-7464-b373-8d3e4b3d3c18',1,'{\"purchaseOrders\":[\"01a2f21d-cb92-7772-9dfe-653b109aeaa2\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f21d-cb92-7772-9dfe-653b109aeaa2\",\"number\":\"PO-00002\",\"status\":\"received\",\"previousStatus\":\"open\"}}]','2027-01-07 21:46:10.921'),(87,NULL,'01a2f21d-b62c-7464-b373-8d3e4b3d3c18',1,'{\"balances\":[\"01a2f21d-cad7-7259-afa0-452713f60514|01a2f21d-b664-77fa-91ff-4a7981ebbe9a|\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f21d-d3de-7578-96f8-9002481a9b71\",\"type\":\"receipt\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f21d-cb92-7772-9dfe-653b109aeaa2\"}}]','2027-01-07 21:46:10.925');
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
INSERT INTO `companies` VALUES ('01a2f21d-b5ee-7484-9250-cc26440e1a15',1,'2027-01-07 21:46:03.117','2027-01-07 21:46:03.117','North warehouse','USD',NULL,NULL,NULL);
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
INSERT INTO `counters` VALUES ('barcodes',0),('bom_revisions',0),('changeFeed',81),('managers',0),('purchase_orders',6),('quotes',1),('sales_orders',1),('webhookFeedPosition',77);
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
INSERT INTO `customers` VALUES ('01a2f21d-ba30-736b-b78a-d2ddf38064db',2,'2027-01-07 21:46:04.208','2027-01-07 21:46:04.263','Confidential Ltd',NULL,'buyer@customer.test',NULL,NULL,0),('01a2f21d-c547-7285-90b3-7560224619a0',1,'2027-01-07 21:46:07.047','2027-01-07 21:46:07.047','Customer-004',NULL,NULL,NULL,NULL,0);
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
INSERT INTO `discarded_stock_txns` VALUES ('804e43f5-d78a-4f1a-9da9-5fdb1e2ef9cd','01a2f21d-b62c-7464-b373-8d3e4b3d3c18','01a2f21d-b67f-726b-ba75-d2e135f0bd6e','{\"refId\":\"01a2f21d-bccb-748a-b2ee-f72cf1e70b2b\",\"lines\":[{\"itemId\":\"01a2f21d-b726-7519-95ad-13d2c6b5b015\",\"fromBinId\":\"01a2f21d-bc18-75a5-b0d0-7308d819c62b\",\"toBinId\":\"01a2f21d-bc18-75a5-b0d0-7308d819c62b\",\"lotOrSerial\":\"A-LOT\",\"qty\":10}],\"id\":\"804e43f5-d78a-4f1a-9da9-5fdb1e2ef9cd\",\"type\":\"receipt\",\"refNumber\":null}',NULL,'2027-01-07 21:46:05.397',NULL);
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
INSERT INTO `item_barcodes` VALUES ('01a2f21d-c4d5-72a5-9111-dfb2a1ccfd38',0,'CASE',12.0000);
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
INSERT INTO `item_valuations` VALUES ('01a2f21d-b726-7519-95ad-13d2c6b5b015',9.0000,6580.7100),('01a2f21d-b97d-7013-a9ee-c2ffca920749',1.0000,731.1900),('01a2f21d-c4d5-72a5-9111-dfb2a1ccfd38',1.0000,0.0000),('01a2f21d-cad7-7259-afa0-452713f60514',5.0000,0.0000),('01a2f21d-cd9b-77e9-a173-f6dfe2a0258e',1.0000,0.0000),('01a2f21d-ce99-7536-b9eb-72ac909ea940',1.0000,0.0000);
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
INSERT INTO `items` VALUES ('01a2f21d-b726-7519-95ad-13d2c6b5b015',2,'2027-01-07 21:46:03.429','2027-01-07 21:46:03.604','PART','PART','Part','PART',NULL,'EA','lot',0.0000,731.1900,862.4300,NULL,0,0,0),('01a2f21d-b88f-71c0-8265-d5269ccb07e8',2,'2027-01-07 21:46:03.791','2027-01-07 21:46:04.184','ITEM-001','ITEM-001','Part ITEM-001','ITEM-001',NULL,'EA','lot',0.0000,0.0000,0.0000,NULL,0,1,0),('01a2f21d-b97d-7013-a9ee-c2ffca920749',1,'2027-01-07 21:46:04.029','2027-01-07 21:46:04.029','ITEM-002','ITEM-002','Part ITEM-002','ITEM-002',NULL,'EA','serial',0.0000,731.1900,862.4300,NULL,0,0,0),('01a2f21d-c4d5-72a5-9111-dfb2a1ccfd38',1,'2027-01-07 21:46:06.933','2027-01-07 21:46:06.933','ITEM-003','ITEM-003','Part ITEM-003','ITEM-003',NULL,'EA','none',0.0000,0.0000,0.0000,NULL,0,0,0),('01a2f21d-c895-7327-a720-ead33e19991a',1,'2027-01-07 21:46:07.893','2027-01-07 21:46:07.893','pending','PENDING','Part pending','pending',NULL,'EA','none',0.0000,0.0000,0.0000,NULL,0,0,0),('01a2f21d-cad7-7259-afa0-452713f60514',1,'2027-01-07 21:46:08.471','2027-01-07 21:46:08.471','synced','SYNCED','Part synced','synced',NULL,'EA','none',0.0000,0.0000,0.0000,NULL,0,0,0),('01a2f21d-cc9d-7455-85fd-27a62f999e2b',1,'2027-01-07 21:46:08.925','2027-01-07 21:46:08.925','held','HELD','Part held','held',NULL,'EA','none',0.0000,0.0000,0.0000,NULL,0,0,0),('01a2f21d-cd9b-77e9-a173-f6dfe2a0258e',1,'2027-01-07 21:46:09.179','2027-01-07 21:46:09.179','rejected','REJECTED','Part rejected','rejected',NULL,'EA','none',0.0000,0.0000,0.0000,NULL,0,0,0),('01a2f21d-ce99-7536-b9eb-72ac909ea940',1,'2027-01-07 21:46:09.433','2027-01-07 21:46:09.433','discarded','DISCARDED','Part discarded','discarded',NULL,'EA','none',0.0000,0.0000,0.0000,NULL,0,0,0),('01a2f21d-cffd-75b2-b4aa-a8d758a0507b',1,'2027-01-07 21:46:09.789','2027-01-07 21:46:09.789','draft','DRAFT','Part draft','draft',NULL,'EA','none',0.0000,0.0000,0.0000,NULL,0,0,0);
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
INSERT INTO `job_leases` VALUES ('deliverWebhooks','2027-01-07 21:46:10.043');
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
) ENGINE=InnoDB AUTO_INCREMENT=11 DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_0900_ai_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `knex_migrations` WRITE;
/*!40000 ALTER TABLE `knex_migrations` DISABLE KEYS */;
INSERT INTO `knex_migrations` VALUES (1,'010_accounts.js',1,'2027-01-07 21:45:55'),(2,'020_master_data.js',1,'2027-01-07 21:45:56'),(3,'030_orders.js',1,'2027-01-07 21:45:56'),(4,'040_ledger.js',1,'2027-01-07 21:45:57'),(5,'045_import_progress.js',1,'2027-01-07 21:45:57'),(6,'045_replica_pins.js',1,'2027-01-07 21:45:57'),(7,'050_sales.js',1,'2027-01-07 21:45:57'),(8,'060_production.js',1,'2027-01-07 21:45:58'),(9,'070_rentals.js',1,'2027-01-07 21:45:59'),(10,'080_integrations.js',1,'2027-01-07 21:45:59');
/*!40000 ALTER TABLE `knex_migrations` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `knex_migrations_lock`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `knex_migrations_lock` (
  `index` int unsigned NOT NULL AUTO_INCREMENT,
  `is_locked` int DEFAULT NULL,
  PRIMARY KEY (`index`)
) ENGINE=InnoDB AUTO_INCREMENT=2 DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_0900_ai_ci;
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
INSERT INTO `ledger_entries` VALUES (1,'01a2f21d-bda1-7717-8cd5-c143a25a0d92','receipt','01a2f21d-b62c-7464-b373-8d3e4b3d3c18','01a2f21d-b726-7519-95ad-13d2c6b5b015','A-LOT',NULL,'01a2f21d-bc18-75a5-b0d0-7308d819c62b',10.0000,731.1900,7311.9000,'purchaseOrder','01a2f21d-bccb-748a-b2ee-f72cf1e70b2b','01a2f21d-bcb0-7676-b6a2-d65728b7c1a9','01a2f21d-b67f-726b-ba75-d2e135f0bd6e','2027-01-07 21:46:05.167','2027-01-07 21:46:05.167'),(2,'01a2f21d-bf69-7347-89b0-ec4829768b4d','pick','01a2f21d-b62c-7464-b373-8d3e4b3d3c18','01a2f21d-b726-7519-95ad-13d2c6b5b015','A-LOT','01a2f21d-bc18-75a5-b0d0-7308d819c62b','01a2f21d-b664-77fa-91ff-4cc6d9756c75',1.0000,731.1900,0.0000,'salesOrder','01a2f21d-bf42-738c-bb22-a4344aad5daa',NULL,'01a2f21d-b67f-726b-ba75-d2e135f0bd6e','2027-01-07 21:46:05.589','2027-01-07 21:46:05.589'),(3,'01a2f21d-c112-754f-9484-e9e9400c7666','issue','01a2f21d-b62c-7464-b373-8d3e4b3d3c18','01a2f21d-b726-7519-95ad-13d2c6b5b015','A-LOT','01a2f21d-bc18-75a5-b0d0-7308d819c62b',NULL,1.0000,731.1900,-731.1900,'workOrder','01a2f21d-c066-70d9-aa65-3dcaa29b974f',NULL,'01a2f21d-b67f-726b-ba75-d2e135f0bd6e','2027-01-07 21:46:06.075','2027-01-07 21:46:06.075'),(4,'01a2f21d-c2f2-732a-b387-25e1a5aadf2e','adjust','01a2f21d-b62c-7464-b373-8d3e4b3d3c18','01a2f21d-b97d-7013-a9ee-c2ffca920749','A-UNIT',NULL,'01a2f21d-bc18-75a5-b0d0-7308d819c62b',1.0000,731.1900,731.1900,NULL,NULL,NULL,'01a2f21d-b67f-726b-ba75-d2e135f0bd6e','2027-01-07 21:46:06.544','2027-01-07 21:46:06.544'),(5,'01a2f21d-c400-7741-9179-64303e2172d5','rentalOut','01a2f21d-b62c-7464-b373-8d3e4b3d3c18','01a2f21d-b97d-7013-a9ee-c2ffca920749','A-UNIT','01a2f21d-bc18-75a5-b0d0-7308d819c62b','01a2f21d-b664-77fa-91ff-574606b703f3',1.0000,731.1900,0.0000,NULL,NULL,NULL,'01a2f21d-b67f-726b-ba75-d2e135f0bd6e','2027-01-07 21:46:06.810','2027-01-07 21:46:06.810'),(6,'01a2f21d-c500-739c-9e2e-f8f9f27ebf72','adjust','01a2f21d-b62c-7464-b373-8d3e4b3d3c18','01a2f21d-c4d5-72a5-9111-dfb2a1ccfd38','',NULL,'01a2f21d-bc18-75a5-b0d0-7308d819c62b',1.0000,0.0000,0.0000,NULL,NULL,NULL,'01a2f21d-b67f-726b-ba75-d2e135f0bd6e','2027-01-07 21:46:07.010','2027-01-07 21:46:07.010'),(7,'01a2f21d-c5d7-7027-aa4f-fdb46305031f','pick','01a2f21d-b62c-7464-b373-8d3e4b3d3c18','01a2f21d-c4d5-72a5-9111-dfb2a1ccfd38','','01a2f21d-bc18-75a5-b0d0-7308d819c62b','01a2f21d-b664-77fa-91ff-4cc6d9756c75',1.0000,0.0000,0.0000,'salesOrder','01a2f21d-c589-7108-abc4-b5ddf06dd428',NULL,'01a2f21d-b67f-726b-ba75-d2e135f0bd6e','2027-01-07 21:46:07.369','2027-01-07 21:46:07.369'),(8,'01a2f21d-c760-7136-b840-a21150ee22d0','shipment','01a2f21d-b62c-7464-b373-8d3e4b3d3c18','01a2f21d-c4d5-72a5-9111-dfb2a1ccfd38','','01a2f21d-b664-77fa-91ff-4cc6d9756c75',NULL,1.0000,0.0000,0.0000,'salesOrder','01a2f21d-c589-7108-abc4-b5ddf06dd428','01a2f21d-c579-71f7-a85a-807aafa6cb02','01a2f21d-b67f-726b-ba75-d2e135f0bd6e','2027-01-07 21:46:07.600','2027-01-07 21:46:07.600'),(9,'01a2f21d-c7a4-7613-9d4c-e37a586250b9','return','01a2f21d-b62c-7464-b373-8d3e4b3d3c18','01a2f21d-c4d5-72a5-9111-dfb2a1ccfd38','',NULL,'01a2f21d-b664-77fa-91ff-50afab286c80',1.0000,0.0000,0.0000,'salesOrder','01a2f21d-c589-7108-abc4-b5ddf06dd428','01a2f21d-c579-71f7-a85a-807aafa6cb02','01a2f21d-b67f-726b-ba75-d2e135f0bd6e','2027-01-07 21:46:07.742','2027-01-07 21:46:07.742'),(10,'01a2f21d-d2fb-75fd-840a-98147907c1bd','receipt','01a2f21d-b62c-7464-b373-8d3e4b3d3c18','01a2f21d-ce99-7536-b9eb-72ac909ea940','',NULL,'01a2f21d-b664-77fa-91ff-4a7981ebbe9a',1.0000,0.0000,0.0000,'purchaseOrder','01a2f21d-cf02-755b-bd87-b739636b741c','01a2f21d-cef5-7681-b1b4-e475e0980bf8','01a2f21d-b67f-726b-ba75-d2e135f0bd6e','2027-01-07 21:46:10.602','2027-01-07 21:46:10.602'),(11,'01a2f21d-d366-7754-8f34-e378a0f0a905','receipt','01a2f21d-b62c-7464-b373-8d3e4b3d3c18','01a2f21d-cd9b-77e9-a173-f6dfe2a0258e','',NULL,'01a2f21d-b664-77fa-91ff-4a7981ebbe9a',1.0000,0.0000,0.0000,'purchaseOrder','01a2f21d-ce41-74ff-9e34-975c0bec7204','01a2f21d-ce39-7207-95f1-4b6126fac246','01a2f21d-b67f-726b-ba75-d2e135f0bd6e','2027-01-07 21:46:10.705','2027-01-07 21:46:10.705'),(12,'01a2f21d-d3de-7578-96f8-9002481a9b71','receipt','01a2f21d-b62c-7464-b373-8d3e4b3d3c18','01a2f21d-cad7-7259-afa0-452713f60514','',NULL,'01a2f21d-b664-77fa-91ff-4a7981ebbe9a',5.0000,0.0000,0.0000,'purchaseOrder','01a2f21d-cb92-7772-9dfe-653b109aeaa2','01a2f21d-cb6a-7536-af74-17ce3df586a8','01a2f21d-d156-76a5-9b14-bfaa6da4ad6e','2027-01-07 21:46:10.782','2027-01-07 21:46:10.851');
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
INSERT INTO `lot_events` VALUES (1,'01a2f21d-b97d-7013-a9ee-c2ffca920749','A-UNIT','enrol','{}','01a2f21d-b67f-726b-ba75-d2e135f0bd6e','2027-01-07 21:46:06.650'),(2,'01a2f21d-b726-7519-95ad-13d2c6b5b015','A-LOT','hold','{\"reason\":\"Inspection\"}','01a2f21d-b67f-726b-ba75-d2e135f0bd6e','2027-01-07 21:46:06.880');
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
  PRIMARY KEY (`itemId`,`lotOrSerial`),
  KEY `lotOrSerial` (`lotOrSerial`),
  KEY `expiryDate` (`expiryDate`),
  KEY `heldAt` (`heldAt`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `lots` WRITE;
/*!40000 ALTER TABLE `lots` DISABLE KEYS */;
INSERT INTO `lots` VALUES ('01a2f21d-b726-7519-95ad-13d2c6b5b015','A-LOT',NULL,'Inspection','01a2f21d-b67f-726b-ba75-d2e135f0bd6e','2027-01-07 21:46:06.879'),('01a2f21d-b97d-7013-a9ee-c2ffca920749','A-UNIT',NULL,NULL,NULL,NULL);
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
INSERT INTO `opportunities` VALUES ('01a2f21d-c222-7689-afa9-903fb8e1a016',1,'2027-01-07 21:46:06.242','2027-01-07 21:46:06.242','A deal','A-EXT','01a2f21d-ba30-736b-b78a-d2ddf38064db','01a2f21d-bbac-722a-a2c9-f3352cfccccc','Prospecting','open',862.4300,NULL);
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
INSERT INTO `opportunity_lines` VALUES ('01a2f21d-c222-7689-afa9-903fb8e1a016',0,'01a2f21d-b726-7519-95ad-13d2c6b5b015',1.0000,862.4300);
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
INSERT INTO `purchase_order_lines` VALUES ('01a2f21d-bccb-748a-b2ee-f72cf1e70b2b',0,'01a2f21d-bcb0-7676-b6a2-d65728b7c1a9','01a2f21d-b726-7519-95ad-13d2c6b5b015',10.0000,10.0000,NULL,731.1900),('01a2f21d-c9ae-722b-b0b7-e15217854f92',0,'01a2f21d-c98c-75f9-82ad-4bdc064431e5','01a2f21d-c895-7327-a720-ead33e19991a',5.0000,0.0000,NULL,0.0000),('01a2f21d-cb92-7772-9dfe-653b109aeaa2',0,'01a2f21d-cb6a-7536-af74-17ce3df586a8','01a2f21d-cad7-7259-afa0-452713f60514',5.0000,5.0000,NULL,0.0000),('01a2f21d-cd0c-70cc-ae08-9fdead1b94dd',0,'01a2f21d-ccf9-76c8-bc13-b34cf1662dfc','01a2f21d-cc9d-7455-85fd-27a62f999e2b',1.0000,0.0000,NULL,0.0000),('01a2f21d-ce41-74ff-9e34-975c0bec7204',0,'01a2f21d-ce39-7207-95f1-4b6126fac246','01a2f21d-cd9b-77e9-a173-f6dfe2a0258e',5.0000,1.0000,NULL,0.0000),('01a2f21d-cf02-755b-bd87-b739636b741c',0,'01a2f21d-cef5-7681-b1b4-e475e0980bf8','01a2f21d-ce99-7536-b9eb-72ac909ea940',5.0000,1.0000,NULL,0.0000),('01a2f21d-d0ee-758d-892b-cef3815b8b61',0,'01a2f21d-d0d4-704d-b729-b70fc00d9d7d','01a2f21d-cffd-75b2-b4aa-a8d758a0507b',5.0000,0.0000,NULL,0.0000);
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
  KEY `warehouseId_2` (`warehouseId`,`createdAt`),
  KEY `supplierId` (`supplierId`),
  CONSTRAINT `purchase_orders_ibfk_1` FOREIGN KEY (`warehouseId`) REFERENCES `warehouses` (`id`),
  CONSTRAINT `purchase_orders_ibfk_2` FOREIGN KEY (`supplierId`) REFERENCES `suppliers` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `purchase_orders` WRITE;
/*!40000 ALTER TABLE `purchase_orders` DISABLE KEYS */;
INSERT INTO `purchase_orders` VALUES ('01a2f21d-bccb-748a-b2ee-f72cf1e70b2b',3,'2027-01-07 21:46:04.875','2027-01-07 21:46:05.226','A-PO','01a2f21d-b62c-7464-b373-8d3e4b3d3c18','01a2f21d-ba90-7775-afeb-ee13bbf82ac6','received',NULL),('01a2f21d-c9ae-722b-b0b7-e15217854f92',2,'2027-01-07 21:46:08.174','2027-01-07 21:46:08.405','PO-00001','01a2f21d-b62c-7464-b373-8d3e4b3d3c18','01a2f21d-c8cc-75ff-a8fc-f503ee9601fe','open',NULL),('01a2f21d-cb92-7772-9dfe-653b109aeaa2',3,'2027-01-07 21:46:08.658','2027-01-07 21:46:10.898','PO-00002','01a2f21d-b62c-7464-b373-8d3e4b3d3c18','01a2f21d-cb1f-778c-b39c-3a2b0a128097','received',NULL),('01a2f21d-cd0c-70cc-ae08-9fdead1b94dd',2,'2027-01-07 21:46:09.036','2027-01-07 21:46:09.125','PO-00003','01a2f21d-b62c-7464-b373-8d3e4b3d3c18','01a2f21d-ccd2-7010-8119-207a6c96fecc','open',NULL),('01a2f21d-ce41-74ff-9e34-975c0bec7204',3,'2027-01-07 21:46:09.345','2027-01-07 21:46:10.719','PO-00004','01a2f21d-b62c-7464-b373-8d3e4b3d3c18','01a2f21d-ce07-7618-8fd4-a5087c6a15f5','partial',NULL),('01a2f21d-cf02-755b-bd87-b739636b741c',3,'2027-01-07 21:46:09.538','2027-01-07 21:46:10.617','PO-00005','01a2f21d-b62c-7464-b373-8d3e4b3d3c18','01a2f21d-ced1-73c0-be14-33fbc93fdd04','partial',NULL),('01a2f21d-d0ee-758d-892b-cef3815b8b61',2,'2027-01-07 21:46:10.030','2027-01-07 21:46:10.086','PO-00006','01a2f21d-b62c-7464-b373-8d3e4b3d3c18','01a2f21d-d06e-7785-a324-b24846819803','open',NULL);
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
INSERT INTO `quote_lines` VALUES ('01a2f21d-c2ab-70a6-a7b8-095c9b422ad5',0,'01a2f21d-c299-70a3-9c30-64161d2dbf62','01a2f21d-b726-7519-95ad-13d2c6b5b015',1.0000,862.4300);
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
INSERT INTO `quote_revisions` VALUES ('01a2f21d-c2ab-70a6-a7b8-095c9b422ad5',1,'{\"customerId\":\"01a2f21d-ba30-736b-b78a-d2ddf38064db\",\"customerName\":\"Confidential Ltd\",\"shipTo\":null,\"discountPct\":0,\"total\":862.43,\"lines\":[{\"itemId\":\"01a2f21d-b726-7519-95ad-13d2c6b5b015\",\"qty\":1,\"unitPrice\":862.43,\"id\":\"01a2f21d-c299-70a3-9c30-64161d2dbf62\",\"sku\":\"PART\",\"itemName\":\"Part\",\"uom\":\"EA\"}]}','[]','Sam Okafor','2027-01-07 21:46:06.379');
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
  KEY `warehouseId_2` (`warehouseId`,`createdAt`),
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
INSERT INTO `quotes` VALUES ('01a2f21d-c2ab-70a6-a7b8-095c9b422ad5',1,'2027-01-07 21:46:06.379','2027-01-07 21:46:06.379','Q-00001','01a2f21d-b62c-7464-b373-8d3e4b3d3c18','01a2f21d-ba30-736b-b78a-d2ddf38064db','01a2f21d-c222-7689-afa9-903fb8e1a016',NULL,1,'draft',NULL,NULL,NULL,0.0000,862.4300,NULL);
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
INSERT INTO `record_history` VALUES (1,'companies','01a2f21d-b5ee-7484-9250-cc26440e1a15',1,'created','[]',NULL,'2027-01-07 21:46:03.117'),(2,'warehouses','01a2f21d-b62c-7464-b373-8d3e4b3d3c18',1,'created','[]',NULL,'2027-01-07 21:46:03.180'),(3,'bins','01a2f21d-b664-77fa-91ff-4a7981ebbe9a',1,'created','[]',NULL,'2027-01-07 21:46:03.236'),(4,'bins','01a2f21d-b664-77fa-91ff-4cc6d9756c75',1,'created','[]',NULL,'2027-01-07 21:46:03.236'),(5,'bins','01a2f21d-b664-77fa-91ff-50afab286c80',1,'created','[]',NULL,'2027-01-07 21:46:03.236'),(6,'bins','01a2f21d-b664-77fa-91ff-574606b703f3',1,'created','[]',NULL,'2027-01-07 21:46:03.236'),(7,'users','01a2f21d-b67f-726b-ba75-d2e135f0bd6e',1,'created','[]',NULL,'2027-01-07 21:46:03.263'),(8,'items','01a2f21d-b726-7519-95ad-13d2c6b5b015',1,'created','[]','Maren Holt','2027-01-07 21:46:03.429'),(9,'items','01a2f21d-b726-7519-95ad-13d2c6b5b015',2,'updated','[{\"field\":\"unitCost\",\"oldValue\":0,\"newValue\":731.19},{\"field\":\"unitPrice\",\"oldValue\":0,\"newValue\":862.43}]','Maren Holt','2027-01-07 21:46:03.604'),(10,'items','01a2f21d-b88f-71c0-8265-d5269ccb07e8',1,'created','[]','Maren Holt','2027-01-07 21:46:03.791'),(11,'webhooks','01a2f21d-b8e3-75b8-b09c-7a59220474bf',1,'created','[]','Maren Holt','2027-01-07 21:46:03.874'),(12,'items','01a2f21d-b97d-7013-a9ee-c2ffca920749',1,'created','[]','Maren Holt','2027-01-07 21:46:04.029'),(13,'bomRevisions','01a2f21d-b9b4-7529-a6de-8a00bb2bee2a',1,'created','[]','Maren Holt','2027-01-07 21:46:04.084'),(14,'bomRevisions','01a2f21d-b9b4-7529-a6de-8a00bb2bee2a',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"released\"},{\"field\":\"releasedAt\",\"oldValue\":null,\"newValue\":\"2027-01-07T21:46:04.171Z\"}]','Maren Holt','2027-01-07 21:46:04.171'),(15,'items','01a2f21d-b88f-71c0-8265-d5269ccb07e8',2,'updated','[{\"field\":\"currentRevision\",\"oldValue\":0,\"newValue\":1}]','Maren Holt','2027-01-07 21:46:04.184'),(16,'customers','01a2f21d-ba30-736b-b78a-d2ddf38064db',1,'created','[]','Maren Holt','2027-01-07 21:46:04.208'),(17,'customers','01a2f21d-ba30-736b-b78a-d2ddf38064db',2,'updated','[{\"field\":\"email\",\"oldValue\":null,\"newValue\":\"buyer@customer.test\"}]','Maren Holt','2027-01-07 21:46:04.263'),(18,'suppliers','01a2f21d-ba90-7775-afeb-ee13bbf82ac6',1,'created','[]','Maren Holt','2027-01-07 21:46:04.304'),(19,'suppliers','01a2f21d-ba90-7775-afeb-ee13bbf82ac6',2,'updated','[{\"field\":\"email\",\"oldValue\":null,\"newValue\":\"seller@supplier.test\"}]','Maren Holt','2027-01-07 21:46:04.351'),(20,'users','01a2f21d-bb08-77a4-994e-f12f03ac78e0',1,'created','[]','Maren Holt','2027-01-07 21:46:04.424'),(21,'users','01a2f21d-bb34-739d-9a7b-62e197252caa',1,'created','[]','Maren Holt','2027-01-07 21:46:04.468'),(22,'webhooks','01a2f21d-b8e3-75b8-b09c-7a59220474bf',2,'updated','[{\"field\":\"active\",\"oldValue\":true,\"newValue\":false}]','Maren Holt','2027-01-07 21:46:04.516'),(23,'users','01a2f21d-bbac-722a-a2c9-f3352cfccccc',1,'created','[]','Maren Holt','2027-01-07 21:46:04.588'),(24,'bins','01a2f21d-bc18-75a5-b0d0-7308d819c62b',1,'created','[]','Maren Holt','2027-01-07 21:46:04.696'),(25,'bins','01a2f21d-bc64-774c-927d-41ed88a79b0e',1,'created','[]','Maren Holt','2027-01-07 21:46:04.772'),(26,'purchaseOrders','01a2f21d-bccb-748a-b2ee-f72cf1e70b2b',1,'created','[]','Maren Holt','2027-01-07 21:46:04.875'),(27,'purchaseOrders','01a2f21d-bccb-748a-b2ee-f72cf1e70b2b',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"open\"}]','Maren Holt','2027-01-07 21:46:05.021'),(28,'purchaseOrders','01a2f21d-bccb-748a-b2ee-f72cf1e70b2b',3,'updated','[{\"field\":\"status\",\"oldValue\":\"open\",\"newValue\":\"received\"},{\"line\":\"PART\",\"field\":\"qtyReceived\",\"oldValue\":0,\"newValue\":10}]','Maren Holt','2027-01-07 21:46:05.226'),(29,'salesOrders','01a2f21d-befc-77df-a346-6d70de5614e6',1,'created','[]','Maren Holt','2027-01-07 21:46:05.436'),(30,'salesOrders','01a2f21d-bf42-738c-bb22-a4344aad5daa',1,'created','[]','Maren Holt','2027-01-07 21:46:05.506'),(31,'salesOrders','01a2f21d-bf42-738c-bb22-a4344aad5daa',2,'updated','[{\"field\":\"status\",\"oldValue\":\"open\",\"newValue\":\"packing\"},{\"field\":\"pickerName\",\"oldValue\":null,\"newValue\":\"Maren Holt\"},{\"line\":\"PART\",\"field\":\"qtyPicked\",\"oldValue\":0,\"newValue\":1}]','Maren Holt','2027-01-07 21:46:05.650'),(32,'salesOrders','01a2f21d-bf42-738c-bb22-a4344aad5daa',3,'updated','[{\"field\":\"status\",\"oldValue\":\"packing\",\"newValue\":\"packed\"}]','Maren Holt','2027-01-07 21:46:05.767'),(33,'workOrders','01a2f21d-c066-70d9-aa65-3dcaa29b974f',1,'created','[]','Maren Holt','2027-01-07 21:46:05.798'),(34,'workOrders','01a2f21d-c066-70d9-aa65-3dcaa29b974f',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"released\"},{\"field\":\"revision\",\"oldValue\":null,\"newValue\":1},{\"line\":\"PART\",\"field\":\"qtyPer\",\"oldValue\":null,\"newValue\":1},{\"line\":\"PART\",\"field\":\"qtyRequired\",\"oldValue\":null,\"newValue\":10}]','Maren Holt','2027-01-07 21:46:05.876'),(35,'workOrders','01a2f21d-c066-70d9-aa65-3dcaa29b974f',3,'updated','[{\"field\":\"status\",\"oldValue\":\"released\",\"newValue\":\"in_progress\"},{\"field\":\"issuedCost\",\"oldValue\":0,\"newValue\":731.19},{\"line\":\"PART\",\"field\":\"qtyIssued\",\"oldValue\":0,\"newValue\":1}]','Maren Holt','2027-01-07 21:46:06.085'),(36,'opportunities','01a2f21d-c222-7689-afa9-903fb8e1a016',1,'created','[]','Sam Okafor','2027-01-07 21:46:06.242'),(37,'quotes','01a2f21d-c2ab-70a6-a7b8-095c9b422ad5',1,'created','[]','Sam Okafor','2027-01-07 21:46:06.379'),(38,'rentalUnits','01a2f21d-c3ca-75a7-a658-85e649a82594',1,'created','[]','Maren Holt','2027-01-07 21:46:06.666'),(39,'rentalCheckouts','01a2f21d-c400-7741-9179-64303e2172d5',1,'created','[]','Maren Holt','2027-01-07 21:46:06.837'),(40,'rentalUnits','01a2f21d-c3ca-75a7-a658-85e649a82594',2,'updated','[{\"field\":\"state\",\"oldValue\":\"available\",\"newValue\":\"rented\"},{\"field\":\"rentalType\",\"oldValue\":null,\"newValue\":\"rental\"},{\"field\":\"dueDate\",\"oldValue\":null,\"newValue\":\"2999-01-01\"},{\"field\":\"customerName\",\"oldValue\":null,\"newValue\":\"Confidential Ltd\"}]','Maren Holt','2027-01-07 21:46:06.842'),(41,'items','01a2f21d-c4d5-72a5-9111-dfb2a1ccfd38',1,'created','[]','Maren Holt','2027-01-07 21:46:06.933'),(42,'customers','01a2f21d-c547-7285-90b3-7560224619a0',1,'created','[]','Maren Holt','2027-01-07 21:46:07.047'),(43,'salesOrders','01a2f21d-c589-7108-abc4-b5ddf06dd428',1,'created','[]','Maren Holt','2027-01-07 21:46:07.113'),(44,'salesOrders','01a2f21d-c589-7108-abc4-b5ddf06dd428',2,'updated','[{\"field\":\"status\",\"oldValue\":\"open\",\"newValue\":\"packing\"},{\"field\":\"pickerName\",\"oldValue\":null,\"newValue\":\"Maren Holt\"},{\"line\":\"ITEM-003\",\"field\":\"qtyPicked\",\"oldValue\":0,\"newValue\":1},{\"line\":\"ITEM-003\",\"field\":\"shortReason\",\"oldValue\":null,\"newValue\":\"Not enough in stock\"}]','Maren Holt','2027-01-07 21:46:07.390'),(45,'salesOrders','01a2f21d-c589-7108-abc4-b5ddf06dd428',3,'updated','[{\"field\":\"status\",\"oldValue\":\"packing\",\"newValue\":\"packed\"}]','Maren Holt','2027-01-07 21:46:07.538'),(46,'salesOrders','01a2f21d-c589-7108-abc4-b5ddf06dd428',4,'updated','[{\"field\":\"status\",\"oldValue\":\"packed\",\"newValue\":\"shipped\"},{\"field\":\"carrier\",\"oldValue\":null,\"newValue\":\"UPS\"},{\"field\":\"trackingNo\",\"oldValue\":null,\"newValue\":\"1Z-005\"},{\"field\":\"shippedAt\",\"oldValue\":null,\"newValue\":\"2027-01-07T21:46:07.600Z\"}]','Maren Holt','2027-01-07 21:46:07.607'),(47,'salesOrders','3635c01e-e0c4-5815-a786-39190b07ea44',1,'created','[]','Maren Holt','2027-01-07 21:46:07.607'),(48,'salesOrders','01a2f21d-c589-7108-abc4-b5ddf06dd428',5,'updated','[]','Maren Holt','2027-01-07 21:46:07.754'),(49,'items','01a2f21d-c895-7327-a720-ead33e19991a',1,'created','[]','Maren Holt','2027-01-07 21:46:07.893'),(50,'suppliers','01a2f21d-c8cc-75ff-a8fc-f503ee9601fe',1,'created','[]','Maren Holt','2027-01-07 21:46:07.948'),(51,'purchaseOrders','01a2f21d-c9ae-722b-b0b7-e15217854f92',1,'created','[]','Maren Holt','2027-01-07 21:46:08.174'),(52,'purchaseOrders','01a2f21d-c9ae-722b-b0b7-e15217854f92',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"open\"}]','Maren Holt','2027-01-07 21:46:08.405'),(53,'items','01a2f21d-cad7-7259-afa0-452713f60514',1,'created','[]','Maren Holt','2027-01-07 21:46:08.471'),(54,'suppliers','01a2f21d-cb1f-778c-b39c-3a2b0a128097',1,'created','[]','Maren Holt','2027-01-07 21:46:08.543'),(55,'purchaseOrders','01a2f21d-cb92-7772-9dfe-653b109aeaa2',1,'created','[]','Maren Holt','2027-01-07 21:46:08.658'),(56,'purchaseOrders','01a2f21d-cb92-7772-9dfe-653b109aeaa2',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"open\"}]','Maren Holt','2027-01-07 21:46:08.828'),(57,'items','01a2f21d-cc9d-7455-85fd-27a62f999e2b',1,'created','[]','Maren Holt','2027-01-07 21:46:08.925'),(58,'suppliers','01a2f21d-ccd2-7010-8119-207a6c96fecc',1,'created','[]','Maren Holt','2027-01-07 21:46:08.978'),(59,'purchaseOrders','01a2f21d-cd0c-70cc-ae08-9fdead1b94dd',1,'created','[]','Maren Holt','2027-01-07 21:46:09.036'),(60,'purchaseOrders','01a2f21d-cd0c-70cc-ae08-9fdead1b94dd',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"open\"}]','Maren Holt','2027-01-07 21:46:09.125'),(61,'items','01a2f21d-cd9b-77e9-a173-f6dfe2a0258e',1,'created','[]','Maren Holt','2027-01-07 21:46:09.179'),(62,'suppliers','01a2f21d-ce07-7618-8fd4-a5087c6a15f5',1,'created','[]','Maren Holt','2027-01-07 21:46:09.287'),(63,'purchaseOrders','01a2f21d-ce41-74ff-9e34-975c0bec7204',1,'created','[]','Maren Holt','2027-01-07 21:46:09.345'),(64,'purchaseOrders','01a2f21d-ce41-74ff-9e34-975c0bec7204',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"open\"}]','Maren Holt','2027-01-07 21:46:09.380'),(65,'items','01a2f21d-ce99-7536-b9eb-72ac909ea940',1,'created','[]','Maren Holt','2027-01-07 21:46:09.433'),(66,'suppliers','01a2f21d-ced1-73c0-be14-33fbc93fdd04',1,'created','[]','Maren Holt','2027-01-07 21:46:09.489'),(67,'purchaseOrders','01a2f21d-cf02-755b-bd87-b739636b741c',1,'created','[]','Maren Holt','2027-01-07 21:46:09.538'),(68,'purchaseOrders','01a2f21d-cf02-755b-bd87-b739636b741c',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"open\"}]','Maren Holt','2027-01-07 21:46:09.676'),(69,'items','01a2f21d-cffd-75b2-b4aa-a8d758a0507b',1,'created','[]','Maren Holt','2027-01-07 21:46:09.789'),(70,'suppliers','01a2f21d-d06e-7785-a324-b24846819803',1,'created','[]','Maren Holt','2027-01-07 21:46:09.902'),(71,'purchaseOrders','01a2f21d-d0ee-758d-892b-cef3815b8b61',1,'created','[]','Maren Holt','2027-01-07 21:46:10.030'),(72,'purchaseOrders','01a2f21d-d0ee-758d-892b-cef3815b8b61',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"open\"}]','Maren Holt','2027-01-07 21:46:10.086'),(73,'users','01a2f21d-d156-76a5-9b14-bfaa6da4ad6e',1,'created','[]','Maren Holt','2027-01-07 21:46:10.134'),(74,'purchaseOrders','01a2f21d-cf02-755b-bd87-b739636b741c',3,'updated','[{\"field\":\"status\",\"oldValue\":\"open\",\"newValue\":\"partial\"},{\"line\":\"discarded\",\"field\":\"qtyReceived\",\"oldValue\":0,\"newValue\":1}]','Maren Holt','2027-01-07 21:46:10.617'),(75,'purchaseOrders','01a2f21d-ce41-74ff-9e34-975c0bec7204',3,'updated','[{\"field\":\"status\",\"oldValue\":\"open\",\"newValue\":\"partial\"},{\"line\":\"rejected\",\"field\":\"qtyReceived\",\"oldValue\":0,\"newValue\":1}]','Maren Holt','2027-01-07 21:46:10.719'),(76,'purchaseOrders','01a2f21d-cb92-7772-9dfe-653b109aeaa2',3,'updated','[{\"field\":\"status\",\"oldValue\":\"open\",\"newValue\":\"received\"},{\"line\":\"synced\",\"field\":\"qtyReceived\",\"oldValue\":0,\"newValue\":5}]','Oscar Reyes','2027-01-07 21:46:10.898');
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
INSERT INTO `rental_checkouts` VALUES ('01a2f21d-c400-7741-9179-64303e2172d5',1,'2027-01-07 21:46:06.837','2027-01-07 21:46:06.837','01a2f21d-b62c-7464-b373-8d3e4b3d3c18','01a2f21d-ba30-736b-b78a-d2ddf38064db','rental','2999-01-01',NULL,'[{\"itemId\":\"01a2f21d-b97d-7013-a9ee-c2ffca920749\",\"serial\":\"A-UNIT\",\"conditionNote\":null,\"warrantyEnd\":null,\"subscriptionEnd\":null}]');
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
INSERT INTO `rental_units` VALUES ('01a2f21d-c3ca-75a7-a658-85e649a82594',2,'2027-01-07 21:46:06.666','2027-01-07 21:46:06.842','01a2f21d-b97d-7013-a9ee-c2ffca920749','A-UNIT','01a2f21d-b62c-7464-b373-8d3e4b3d3c18','rented','01a2f21d-c400-7741-9179-64303e2172d5','01a2f21d-ba30-736b-b78a-d2ddf38064db','rental','2999-01-01','01a2f21d-bc18-75a5-b0d0-7308d819c62b',NULL,NULL,NULL);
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
INSERT INTO `sales_order_allocations` VALUES ('01a2f21d-bf42-738c-bb22-a4344aad5daa',0,'01a2f21d-b726-7519-95ad-13d2c6b5b015','A-LOT','01a2f21d-bc18-75a5-b0d0-7308d819c62b',1.0000),('01a2f21d-c589-7108-abc4-b5ddf06dd428',0,'01a2f21d-c4d5-72a5-9111-dfb2a1ccfd38','','01a2f21d-bc18-75a5-b0d0-7308d819c62b',1.0000);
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
INSERT INTO `sales_order_lines` VALUES ('01a2f21d-befc-77df-a346-6d70de5614e6',0,'01a2f21d-bef3-76ed-97cc-5025cf7fc99d','01a2f21d-b726-7519-95ad-13d2c6b5b015',10.0000,0.0000,862.4300,NULL),('01a2f21d-bf42-738c-bb22-a4344aad5daa',0,'01a2f21d-bf3f-76d6-8cae-41c28a1465ad','01a2f21d-b726-7519-95ad-13d2c6b5b015',1.0000,1.0000,862.4300,NULL),('01a2f21d-c589-7108-abc4-b5ddf06dd428',0,'01a2f21d-c579-71f7-a85a-807aafa6cb02','01a2f21d-c4d5-72a5-9111-dfb2a1ccfd38',2.0000,1.0000,0.0000,'Not enough in stock'),('3635c01e-e0c4-5815-a786-39190b07ea44',0,'bfce8059-e004-527b-8405-3a2843605a71','01a2f21d-c4d5-72a5-9111-dfb2a1ccfd38',1.0000,0.0000,0.0000,NULL);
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
INSERT INTO `sales_order_returns` VALUES ('01a2f21d-c589-7108-abc4-b5ddf06dd428',0,'01a2f21d-c4d5-72a5-9111-dfb2a1ccfd38','',1.0000);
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
  KEY `warehouseId` (`warehouseId`,`status`),
  KEY `warehouseId_2` (`warehouseId`,`createdAt`),
  KEY `customerId` (`customerId`),
  CONSTRAINT `sales_orders_ibfk_1` FOREIGN KEY (`warehouseId`) REFERENCES `warehouses` (`id`),
  CONSTRAINT `sales_orders_ibfk_2` FOREIGN KEY (`customerId`) REFERENCES `customers` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `sales_orders` WRITE;
/*!40000 ALTER TABLE `sales_orders` DISABLE KEYS */;
INSERT INTO `sales_orders` VALUES ('01a2f21d-befc-77df-a346-6d70de5614e6',1,'2027-01-07 21:46:05.436','2027-01-07 21:46:05.436','A-SO','01a2f21d-b62c-7464-b373-8d3e4b3d3c18','01a2f21d-ba30-736b-b78a-d2ddf38064db',NULL,NULL,'A-EXT','open',NULL,NULL,NULL,0.0000,NULL,NULL,NULL,NULL,NULL),('01a2f21d-bf42-738c-bb22-a4344aad5daa',3,'2027-01-07 21:46:05.506','2027-01-07 21:46:05.767','A-PACKED','01a2f21d-b62c-7464-b373-8d3e4b3d3c18','01a2f21d-ba30-736b-b78a-d2ddf38064db',NULL,NULL,NULL,'packed',NULL,NULL,NULL,0.0000,NULL,'Maren Holt',NULL,NULL,NULL),('01a2f21d-c589-7108-abc4-b5ddf06dd428',5,'2027-01-07 21:46:07.113','2027-01-07 21:46:07.754','SO-00001','01a2f21d-b62c-7464-b373-8d3e4b3d3c18','01a2f21d-c547-7285-90b3-7560224619a0',NULL,NULL,NULL,'shipped',NULL,NULL,NULL,0.0000,NULL,'Maren Holt','UPS','1Z-005','2027-01-07 21:46:07.600'),('3635c01e-e0c4-5815-a786-39190b07ea44',1,'2027-01-07 21:46:07.607','2027-01-07 21:46:07.607','SO-00001-B1','01a2f21d-b62c-7464-b373-8d3e4b3d3c18','01a2f21d-c547-7285-90b3-7560224619a0',NULL,'01a2f21d-c589-7108-abc4-b5ddf06dd428',NULL,'open',NULL,NULL,NULL,0.0000,NULL,NULL,NULL,NULL,NULL);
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
INSERT INTO `stock_balances` VALUES ('01a2f21d-b726-7519-95ad-13d2c6b5b015','A-LOT','01a2f21d-b664-77fa-91ff-4cc6d9756c75','01a2f21d-b62c-7464-b373-8d3e4b3d3c18',1.0000),('01a2f21d-b726-7519-95ad-13d2c6b5b015','A-LOT','01a2f21d-bc18-75a5-b0d0-7308d819c62b','01a2f21d-b62c-7464-b373-8d3e4b3d3c18',8.0000),('01a2f21d-b97d-7013-a9ee-c2ffca920749','A-UNIT','01a2f21d-b664-77fa-91ff-574606b703f3','01a2f21d-b62c-7464-b373-8d3e4b3d3c18',1.0000),('01a2f21d-c4d5-72a5-9111-dfb2a1ccfd38','','01a2f21d-b664-77fa-91ff-50afab286c80','01a2f21d-b62c-7464-b373-8d3e4b3d3c18',1.0000),('01a2f21d-cad7-7259-afa0-452713f60514','','01a2f21d-b664-77fa-91ff-4a7981ebbe9a','01a2f21d-b62c-7464-b373-8d3e4b3d3c18',5.0000),('01a2f21d-cd9b-77e9-a173-f6dfe2a0258e','','01a2f21d-b664-77fa-91ff-4a7981ebbe9a','01a2f21d-b62c-7464-b373-8d3e4b3d3c18',1.0000),('01a2f21d-ce99-7536-b9eb-72ac909ea940','','01a2f21d-b664-77fa-91ff-4a7981ebbe9a','01a2f21d-b62c-7464-b373-8d3e4b3d3c18',1.0000);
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
INSERT INTO `stock_txns` VALUES ('01a2f21d-bda1-7717-8cd5-c143a25a0d92','receipt','posted','01a2f21d-b62c-7464-b373-8d3e4b3d3c18','01a2f21d-b67f-726b-ba75-d2e135f0bd6e','purchaseOrder','01a2f21d-bccb-748a-b2ee-f72cf1e70b2b','{\"id\":\"01a2f21d-bda1-7717-8cd5-c143a25a0d92\",\"type\":\"receipt\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f21d-bccb-748a-b2ee-f72cf1e70b2b\",\"lines\":[{\"itemId\":\"01a2f21d-b726-7519-95ad-13d2c6b5b015\",\"lotOrSerial\":\"A-LOT\",\"qty\":10,\"toBinId\":\"01a2f21d-bc18-75a5-b0d0-7308d819c62b\"}],\"warehouseId\":\"01a2f21d-b62c-7464-b373-8d3e4b3d3c18\"}','2027-01-07 21:46:05.167','2027-01-07 21:46:05.167',NULL,NULL,NULL),('01a2f21d-be55-7162-9350-e844e6724beb','receipt','held','01a2f21d-b62c-7464-b373-8d3e4b3d3c18','01a2f21d-b67f-726b-ba75-d2e135f0bd6e','purchaseOrder','01a2f21d-bccb-748a-b2ee-f72cf1e70b2b','{\"id\":\"01a2f21d-be55-7162-9350-e844e6724beb\",\"type\":\"receipt\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f21d-bccb-748a-b2ee-f72cf1e70b2b\",\"lines\":[{\"itemId\":\"01a2f21d-b726-7519-95ad-13d2c6b5b015\",\"lotOrSerial\":\"A-LOT\",\"qty\":10,\"toBinId\":\"01a2f21d-bc18-75a5-b0d0-7308d819c62b\"}],\"requestApproval\":true,\"warehouseId\":\"01a2f21d-b62c-7464-b373-8d3e4b3d3c18\"}','2027-01-07 21:46:05.358','2027-01-07 21:46:05.358',NULL,NULL,NULL),('01a2f21d-bf69-7347-89b0-ec4829768b4d','pick','posted','01a2f21d-b62c-7464-b373-8d3e4b3d3c18','01a2f21d-b67f-726b-ba75-d2e135f0bd6e','salesOrder','01a2f21d-bf42-738c-bb22-a4344aad5daa','{\"id\":\"01a2f21d-bf69-7347-89b0-ec4829768b4d\",\"type\":\"pick\",\"refType\":\"salesOrder\",\"refId\":\"01a2f21d-bf42-738c-bb22-a4344aad5daa\",\"lines\":[{\"itemId\":\"01a2f21d-b726-7519-95ad-13d2c6b5b015\",\"lotOrSerial\":\"A-LOT\",\"qty\":1,\"fromBinId\":\"01a2f21d-bc18-75a5-b0d0-7308d819c62b\"}],\"completesStage\":true,\"shortReasons\":[{\"itemId\":\"01a2f21d-b726-7519-95ad-13d2c6b5b015\",\"reason\":\"Not enough in stock\"}],\"warehouseId\":\"01a2f21d-b62c-7464-b373-8d3e4b3d3c18\"}','2027-01-07 21:46:05.589','2027-01-07 21:46:05.589',NULL,NULL,NULL),('01a2f21d-c003-7575-8efd-e00983e58d6d','pack','posted','01a2f21d-b62c-7464-b373-8d3e4b3d3c18','01a2f21d-b67f-726b-ba75-d2e135f0bd6e','salesOrder','01a2f21d-bf42-738c-bb22-a4344aad5daa','{\"id\":\"01a2f21d-c003-7575-8efd-e00983e58d6d\",\"type\":\"pack\",\"refType\":\"salesOrder\",\"refId\":\"01a2f21d-bf42-738c-bb22-a4344aad5daa\",\"carton\":{\"id\":\"7601ca3f-e172-4f8b-b9ad-629402443fd4\",\"weightKg\":2.5},\"lines\":[{\"itemId\":\"01a2f21d-b726-7519-95ad-13d2c6b5b015\",\"lotOrSerial\":\"A-LOT\",\"qty\":1}],\"completesStage\":true,\"warehouseId\":\"01a2f21d-b62c-7464-b373-8d3e4b3d3c18\"}','2027-01-07 21:46:05.752','2027-01-07 21:46:05.752',NULL,NULL,NULL),('01a2f21d-c112-754f-9484-e9e9400c7666','issue','posted','01a2f21d-b62c-7464-b373-8d3e4b3d3c18','01a2f21d-b67f-726b-ba75-d2e135f0bd6e','workOrder','01a2f21d-c066-70d9-aa65-3dcaa29b974f','{\"id\":\"01a2f21d-c112-754f-9484-e9e9400c7666\",\"type\":\"issue\",\"refType\":\"workOrder\",\"refId\":\"01a2f21d-c066-70d9-aa65-3dcaa29b974f\",\"lines\":[{\"itemId\":\"01a2f21d-b726-7519-95ad-13d2c6b5b015\",\"lotOrSerial\":\"A-LOT\",\"qty\":1,\"fromBinId\":\"01a2f21d-bc18-75a5-b0d0-7308d819c62b\"}],\"warehouseId\":\"01a2f21d-b62c-7464-b373-8d3e4b3d3c18\"}','2027-01-07 21:46:06.075','2027-01-07 21:46:06.075',NULL,NULL,NULL),('01a2f21d-c2f2-732a-b387-25e1a5aadf2e','adjust','posted','01a2f21d-b62c-7464-b373-8d3e4b3d3c18','01a2f21d-b67f-726b-ba75-d2e135f0bd6e',NULL,NULL,'{\"id\":\"01a2f21d-c2f2-732a-b387-25e1a5aadf2e\",\"type\":\"adjust\",\"warehouseId\":\"01a2f21d-b62c-7464-b373-8d3e4b3d3c18\",\"reason\":\"Opening stock\",\"lines\":[{\"itemId\":\"01a2f21d-b97d-7013-a9ee-c2ffca920749\",\"lotOrSerial\":\"A-UNIT\",\"qty\":1,\"toBinId\":\"01a2f21d-bc18-75a5-b0d0-7308d819c62b\"}]}','2027-01-07 21:46:06.544','2027-01-07 21:46:06.544',NULL,NULL,NULL),('01a2f21d-c400-7741-9179-64303e2172d5','rentalOut','posted','01a2f21d-b62c-7464-b373-8d3e4b3d3c18','01a2f21d-b67f-726b-ba75-d2e135f0bd6e',NULL,NULL,'{\"id\":\"01a2f21d-c400-7741-9179-64303e2172d5\",\"type\":\"rentalOut\",\"customerId\":\"01a2f21d-ba30-736b-b78a-d2ddf38064db\",\"rentalType\":\"rental\",\"dueDate\":\"2999-01-01\",\"lines\":[{\"itemId\":\"01a2f21d-b97d-7013-a9ee-c2ffca920749\",\"lotOrSerial\":\"A-UNIT\",\"qty\":1}],\"warehouseId\":\"01a2f21d-b62c-7464-b373-8d3e4b3d3c18\"}','2027-01-07 21:46:06.810','2027-01-07 21:46:06.810',NULL,NULL,NULL),('01a2f21d-c500-739c-9e2e-f8f9f27ebf72','adjust','posted','01a2f21d-b62c-7464-b373-8d3e4b3d3c18','01a2f21d-b67f-726b-ba75-d2e135f0bd6e',NULL,NULL,'{\"id\":\"01a2f21d-c500-739c-9e2e-f8f9f27ebf72\",\"type\":\"adjust\",\"reason\":\"Opening stock\",\"lines\":[{\"itemId\":\"01a2f21d-c4d5-72a5-9111-dfb2a1ccfd38\",\"qty\":1,\"toBinId\":\"01a2f21d-bc18-75a5-b0d0-7308d819c62b\"}],\"warehouseId\":\"01a2f21d-b62c-7464-b373-8d3e4b3d3c18\"}','2027-01-07 21:46:07.010','2027-01-07 21:46:07.010',NULL,NULL,NULL),('01a2f21d-c5d7-7027-aa4f-fdb46305031f','pick','posted','01a2f21d-b62c-7464-b373-8d3e4b3d3c18','01a2f21d-b67f-726b-ba75-d2e135f0bd6e','salesOrder','01a2f21d-c589-7108-abc4-b5ddf06dd428','{\"id\":\"01a2f21d-c5d7-7027-aa4f-fdb46305031f\",\"type\":\"pick\",\"refType\":\"salesOrder\",\"refId\":\"01a2f21d-c589-7108-abc4-b5ddf06dd428\",\"lines\":[{\"itemId\":\"01a2f21d-c4d5-72a5-9111-dfb2a1ccfd38\",\"qty\":1,\"fromBinId\":\"01a2f21d-bc18-75a5-b0d0-7308d819c62b\"}],\"completesStage\":true,\"shortReasons\":[{\"itemId\":\"01a2f21d-c4d5-72a5-9111-dfb2a1ccfd38\",\"reason\":\"Not enough in stock\"}],\"warehouseId\":\"01a2f21d-b62c-7464-b373-8d3e4b3d3c18\"}','2027-01-07 21:46:07.369','2027-01-07 21:46:07.369',NULL,NULL,NULL),('01a2f21d-c6b5-71e4-bc28-b44a16326b9b','pack','posted','01a2f21d-b62c-7464-b373-8d3e4b3d3c18','01a2f21d-b67f-726b-ba75-d2e135f0bd6e','salesOrder','01a2f21d-c589-7108-abc4-b5ddf06dd428','{\"id\":\"01a2f21d-c6b5-71e4-bc28-b44a16326b9b\",\"type\":\"pack\",\"refType\":\"salesOrder\",\"refId\":\"01a2f21d-c589-7108-abc4-b5ddf06dd428\",\"carton\":{\"id\":\"e28c4fa1-5cc1-480d-ac5e-f37dc88a2833\",\"weightKg\":2.5},\"lines\":[{\"itemId\":\"01a2f21d-c4d5-72a5-9111-dfb2a1ccfd38\",\"qty\":1}],\"completesStage\":true,\"warehouseId\":\"01a2f21d-b62c-7464-b373-8d3e4b3d3c18\"}','2027-01-07 21:46:07.523','2027-01-07 21:46:07.523',NULL,NULL,NULL),('01a2f21d-c760-7136-b840-a21150ee22d0','shipment','posted','01a2f21d-b62c-7464-b373-8d3e4b3d3c18','01a2f21d-b67f-726b-ba75-d2e135f0bd6e','salesOrder','01a2f21d-c589-7108-abc4-b5ddf06dd428','{\"id\":\"01a2f21d-c760-7136-b840-a21150ee22d0\",\"type\":\"shipment\",\"refType\":\"salesOrder\",\"refId\":\"01a2f21d-c589-7108-abc4-b5ddf06dd428\",\"carrier\":\"UPS\",\"trackingNo\":\"1Z-005\",\"createBackorder\":true,\"warehouseId\":\"01a2f21d-b62c-7464-b373-8d3e4b3d3c18\"}','2027-01-07 21:46:07.600','2027-01-07 21:46:07.600',NULL,NULL,NULL),('01a2f21d-c7a4-7613-9d4c-e37a586250b9','return','posted','01a2f21d-b62c-7464-b373-8d3e4b3d3c18','01a2f21d-b67f-726b-ba75-d2e135f0bd6e','salesOrder','01a2f21d-c589-7108-abc4-b5ddf06dd428','{\"id\":\"01a2f21d-c7a4-7613-9d4c-e37a586250b9\",\"type\":\"return\",\"refType\":\"salesOrder\",\"refId\":\"01a2f21d-c589-7108-abc4-b5ddf06dd428\",\"lines\":[{\"itemId\":\"01a2f21d-c4d5-72a5-9111-dfb2a1ccfd38\",\"qty\":1}],\"warehouseId\":\"01a2f21d-b62c-7464-b373-8d3e4b3d3c18\"}','2027-01-07 21:46:07.742','2027-01-07 21:46:07.742',NULL,NULL,NULL),('01a2f21d-d2fb-75fd-840a-98147907c1bd','receipt','posted','01a2f21d-b62c-7464-b373-8d3e4b3d3c18','01a2f21d-b67f-726b-ba75-d2e135f0bd6e','purchaseOrder','01a2f21d-cf02-755b-bd87-b739636b741c','{\"id\":\"01a2f21d-d2fb-75fd-840a-98147907c1bd\",\"type\":\"receipt\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f21d-cf02-755b-bd87-b739636b741c\",\"lines\":[{\"itemId\":\"01a2f21d-ce99-7536-b9eb-72ac909ea940\",\"qty\":1}],\"warehouseId\":\"01a2f21d-b62c-7464-b373-8d3e4b3d3c18\"}','2027-01-07 21:46:10.602','2027-01-07 21:46:10.602',NULL,NULL,NULL),('01a2f21d-d366-7754-8f34-e378a0f0a905','receipt','posted','01a2f21d-b62c-7464-b373-8d3e4b3d3c18','01a2f21d-b67f-726b-ba75-d2e135f0bd6e','purchaseOrder','01a2f21d-ce41-74ff-9e34-975c0bec7204','{\"id\":\"01a2f21d-d366-7754-8f34-e378a0f0a905\",\"type\":\"receipt\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f21d-ce41-74ff-9e34-975c0bec7204\",\"lines\":[{\"itemId\":\"01a2f21d-cd9b-77e9-a173-f6dfe2a0258e\",\"qty\":1}],\"warehouseId\":\"01a2f21d-b62c-7464-b373-8d3e4b3d3c18\"}','2027-01-07 21:46:10.705','2027-01-07 21:46:10.705',NULL,NULL,NULL),('01a2f21d-d3c4-76af-8e8d-a6b4a191e388','receipt','held','01a2f21d-b62c-7464-b373-8d3e4b3d3c18','01a2f21d-d156-76a5-9b14-bfaa6da4ad6e','purchaseOrder','01a2f21d-cd0c-70cc-ae08-9fdead1b94dd','{\"id\":\"01a2f21d-d3c4-76af-8e8d-a6b4a191e388\",\"type\":\"receipt\",\"warehouseId\":\"01a2f21d-b62c-7464-b373-8d3e4b3d3c18\",\"createdAt\":\"2027-01-07T21:46:10.756Z\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f21d-cd0c-70cc-ae08-9fdead1b94dd\",\"lines\":[{\"itemId\":\"01a2f21d-cc9d-7455-85fd-27a62f999e2b\",\"qty\":5}],\"requestApproval\":true}','2027-01-07 21:46:10.756','2027-01-07 21:46:10.851',NULL,NULL,NULL),('01a2f21d-d3de-7578-96f8-9002481a9b71','receipt','posted','01a2f21d-b62c-7464-b373-8d3e4b3d3c18','01a2f21d-d156-76a5-9b14-bfaa6da4ad6e','purchaseOrder','01a2f21d-cb92-7772-9dfe-653b109aeaa2','{\"id\":\"01a2f21d-d3de-7578-96f8-9002481a9b71\",\"type\":\"receipt\",\"warehouseId\":\"01a2f21d-b62c-7464-b373-8d3e4b3d3c18\",\"createdAt\":\"2027-01-07T21:46:10.782Z\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f21d-cb92-7772-9dfe-653b109aeaa2\",\"lines\":[{\"itemId\":\"01a2f21d-cad7-7259-afa0-452713f60514\",\"qty\":5}]}','2027-01-07 21:46:10.782','2027-01-07 21:46:10.851',NULL,NULL,NULL),('804e43f5-d78a-4f1a-9da9-5fdb1e2ef9cd','receipt','discarded','01a2f21d-b62c-7464-b373-8d3e4b3d3c18','01a2f21d-b67f-726b-ba75-d2e135f0bd6e',NULL,NULL,'{}','2027-01-07 21:46:05.390','2027-01-07 21:46:05.390',NULL,NULL,NULL);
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
INSERT INTO `suppliers` VALUES ('01a2f21d-ba90-7775-afeb-ee13bbf82ac6',2,'2027-01-07 21:46:04.304','2027-01-07 21:46:04.351','Supplier',NULL,'seller@supplier.test',NULL,NULL,0),('01a2f21d-c8cc-75ff-a8fc-f503ee9601fe',1,'2027-01-07 21:46:07.948','2027-01-07 21:46:07.948','Supplier-006',NULL,NULL,NULL,NULL,0),('01a2f21d-cb1f-778c-b39c-3a2b0a128097',1,'2027-01-07 21:46:08.543','2027-01-07 21:46:08.543','Supplier-007',NULL,NULL,NULL,NULL,0),('01a2f21d-ccd2-7010-8119-207a6c96fecc',1,'2027-01-07 21:46:08.978','2027-01-07 21:46:08.978','Supplier-008',NULL,NULL,NULL,NULL,0),('01a2f21d-ce07-7618-8fd4-a5087c6a15f5',1,'2027-01-07 21:46:09.287','2027-01-07 21:46:09.287','Supplier-009',NULL,NULL,NULL,NULL,0),('01a2f21d-ced1-73c0-be14-33fbc93fdd04',1,'2027-01-07 21:46:09.489','2027-01-07 21:46:09.489','Supplier-010',NULL,NULL,NULL,NULL,0),('01a2f21d-d06e-7785-a324-b24846819803',1,'2027-01-07 21:46:09.902','2027-01-07 21:46:09.902','Supplier-011',NULL,NULL,NULL,NULL,0);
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
INSERT INTO `users` VALUES ('01a2f21d-b67f-726b-ba75-d2e135f0bd6e',1,'2027-01-07 21:46:03.263','2027-01-07 21:46:03.263','person','manager@aisleworks.test','Maren Holt','manager','01a2f21d-b62c-7464-b373-8d3e4b3d3c18',1),('01a2f21d-bb08-77a4-994e-f12f03ac78e0',1,'2027-01-07 21:46:04.424','2027-01-07 21:46:04.424','apiKey',NULL,'Shop','sales','01a2f21d-b62c-7464-b373-8d3e4b3d3c18',1),('01a2f21d-bb34-739d-9a7b-62e197252caa',1,'2027-01-07 21:46:04.468','2027-01-07 21:46:04.468','person','other@aisleworks.test',NULL,'sales','01a2f21d-b62c-7464-b373-8d3e4b3d3c18',1),('01a2f21d-bbac-722a-a2c9-f3352cfccccc',1,'2027-01-07 21:46:04.588','2027-01-07 21:46:04.588','person','sales@aisleworks.test','Sam Okafor','sales','01a2f21d-b62c-7464-b373-8d3e4b3d3c18',1),('01a2f21d-d156-76a5-9b14-bfaa6da4ad6e',1,'2027-01-07 21:46:10.134','2027-01-07 21:46:10.134','person','operator@aisleworks.test','Oscar Reyes','operator','01a2f21d-b62c-7464-b373-8d3e4b3d3c18',1);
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
  PRIMARY KEY (`id`),
  UNIQUE KEY `name` (`name`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `warehouses` WRITE;
/*!40000 ALTER TABLE `warehouses` DISABLE KEYS */;
INSERT INTO `warehouses` VALUES ('01a2f21d-b62c-7464-b373-8d3e4b3d3c18',1,'2027-01-07 21:46:03.180','2027-01-07 21:46:03.180','North warehouse','America/Chicago');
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
INSERT INTO `webhook_deliveries` VALUES ('01a2f21d-b90d-7493-bbfc-6cd7b50bef02','01a2f21d-b8e3-75b8-b09c-7a59220474bf','webhook.test','{\"type\":\"webhook.test\",\"timestamp\":\"2027-01-07T21:46:03.917Z\",\"data\":{\"webhookId\":\"01a2f21d-b8e3-75b8-b09c-7a59220474bf\"}}','delivered',1,'2027-01-07 21:46:03.917',NULL,'2027-01-07 21:46:03.980',200,NULL);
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
INSERT INTO `webhook_secrets` VALUES ('01a2f21d-b8e3-75b8-b09c-7a59220474bf','whsec_XzcLGukn6Vb2ZkHa5xmliUNJFa0tDKGHtHjIsSTTVkI=');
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
INSERT INTO `webhooks` VALUES ('01a2f21d-b8e3-75b8-b09c-7a59220474bf',2,'2027-01-07 21:46:03.874','2027-01-07 21:46:04.516','Receiver','http://127.0.0.1:38515/events','[\"salesOrder.statusChanged\"]',0);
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
INSERT INTO `work_order_components` VALUES ('01a2f21d-c066-70d9-aa65-3dcaa29b974f',0,'01a2f21d-b726-7519-95ad-13d2c6b5b015',1.0000,10.0000,1.0000);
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
INSERT INTO `work_order_issues` VALUES ('01a2f21d-c066-70d9-aa65-3dcaa29b974f',0,'01a2f21d-b726-7519-95ad-13d2c6b5b015','A-LOT','01a2f21d-bc18-75a5-b0d0-7308d819c62b',1.0000,731.1900);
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
  KEY `warehouseId_2` (`warehouseId`,`createdAt`),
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
INSERT INTO `work_orders` VALUES ('01a2f21d-c066-70d9-aa65-3dcaa29b974f',3,'2027-01-07 21:46:05.798','2027-01-07 21:46:06.085','A-WO','01a2f21d-b62c-7464-b373-8d3e4b3d3c18','01a2f21d-b88f-71c0-8265-d5269ccb07e8','01a2f21d-b9b4-7529-a6de-8a00bb2bee2a','in_progress',10.0000,0.0000,NULL,NULL,731.1900,0.0000);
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

